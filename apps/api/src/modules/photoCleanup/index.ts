export { deleteUnusedPhotosJob } from "./application/deleteUnusedPhotos.ts";
