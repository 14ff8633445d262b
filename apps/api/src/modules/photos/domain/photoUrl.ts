export const PHOTO_URL_PREFIX = "/photos/";

export function getPhotoUrl(photoId: string): string {
  return PHOTO_URL_PREFIX + photoId;
}

export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}
