import type { Coordinates } from "@rueda/shared/schemas/coordinates";
import type { Bounds } from "@rueda/mobile/src/device/types/map";

export interface Camera {
  centre: Coordinates;
  metresPerPixel: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Pixels from the centre of the view. */
interface Offset {
  x: number;
  y: number;
}

const METRES_PER_LATITUDE_DEGREE = 111_320;
const PADDING_PIXELS = { x: 56, y: 46 };

function getMetresPerLongitudeDegree({ lat }: Coordinates): number {
  return METRES_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** An equirectangular projection around the camera's centre. */
export function projectCoordinates({ lat, lng }: Coordinates, { centre, metresPerPixel }: Camera): Offset {
  return {
    x: ((lng - centre.lng) * getMetresPerLongitudeDegree(centre)) / metresPerPixel,
    y: ((centre.lat - lat) * METRES_PER_LATITUDE_DEGREE) / metresPerPixel
  };
}

export function unprojectOffset({ x, y }: Offset, { centre, metresPerPixel }: Camera): Coordinates {
  return {
    lat: centre.lat - (y * metresPerPixel) / METRES_PER_LATITUDE_DEGREE,
    lng: centre.lng + (x * metresPerPixel) / getMetresPerLongitudeDegree(centre)
  };
}

export function fitBounds({ north, south, east, west }: Bounds, { width, height }: Size): Camera {
  const centre = { lat: (north + south) / 2, lng: (east + west) / 2 };
  const cornerMetres = projectCoordinates({ lat: south, lng: east }, { centre, metresPerPixel: 1 });
  return {
    centre,
    metresPerPixel: Math.max(
      cornerMetres.x / (width / 2 - PADDING_PIXELS.x),
      cornerMetres.y / (height / 2 - PADDING_PIXELS.y)
    )
  };
}

export function getVisibleBounds(camera: Camera, { width, height }: Size): Bounds {
  const northEast = unprojectOffset({ x: width / 2, y: -height / 2 }, camera);
  const southWest = unprojectOffset({ x: -width / 2, y: height / 2 }, camera);
  return { north: northEast.lat, south: southWest.lat, east: northEast.lng, west: southWest.lng };
}
