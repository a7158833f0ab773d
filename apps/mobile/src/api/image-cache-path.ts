export function getImageCachePath(apiPath: string): string {
  return `images/${apiPath.replace(/\W/g, '-')}.jpg`;
}
