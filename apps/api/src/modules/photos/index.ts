export { publishPhoto, requireOwnPhoto } from "./application/photoOwnership.ts";
export { getPhotoId, getPhotoUrl } from "./domain/photoUrl.ts";
export { registerPhotoRoutes } from "./http/photoRoutes.ts";
export {
  copyPhoto,
  deletePhoto,
  deleteUnreferencedPhotos,
  deleteUserPhotos,
  findPhoto
} from "./infrastructure/photoRepository.ts";
export { photos } from "./infrastructure/tables.ts";
