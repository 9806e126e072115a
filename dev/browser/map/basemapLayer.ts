import {
  type Coords,
  CRS,
  GridLayer,
  type LatLngExpression,
  latLng,
  latLngBounds,
  type Point,
} from 'leaflet';
import type { Colors } from '@/constants/colors';
import { FONTS, type Theme } from '@/constants/theme';
import { DEMO_TOWNS } from '../../demo/towns';
import { HIGHWAYS, PARKS } from './bayAreaSketch';
import { LAND_OUTLINES } from './landOutlines';

const TILE_SIZE = 512;
const MIN_REGIONAL_ZOOM = 8;
const MIN_LABEL_ZOOM = 9;
const MIN_GRID_ZOOM = 12;
const BLOCK_SIZE = 64;

/** Coastlines and borders, a sketch of the demo territory, and a generic grid at street zoom. */
export function createBasemapLayer(theme: Theme): GridLayer {
  return Object.assign(new GridLayer({ tileSize: TILE_SIZE }), {
    createTile: (tile: Coords) => drawTile(tile, theme),
  });
}

function drawTile(tile: Coords, { colors }: Theme): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = TILE_SIZE * devicePixelRatio;
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';

  const origin = tile.multiplyBy(TILE_SIZE);
  const projectPoint = (position: LatLngExpression): Point =>
    CRS.EPSG3857.latLngToPoint(latLng(position), tile.z).subtract(origin);
  const tileBounds = latLngBounds(
    CRS.EPSG3857.pointToLatLng(origin, tile.z),
    CRS.EPSG3857.pointToLatLng(origin.add([TILE_SIZE, TILE_SIZE]), tile.z),
  );

  function tracePath(positions: LatLngExpression[]): void {
    context.beginPath();
    positions.map(projectPoint).forEach(({ x, y }) => context.lineTo(x, y));
  }

  context.fillStyle = colors.mapLand;
  context.strokeStyle = colors.mapRoad;
  for (const outline of LAND_OUTLINES.filter(({ bounds }) => bounds.intersects(tileBounds))) {
    tracePath(outline.points);
    context.fill();
    context.stroke();
  }
  if (tile.z < MIN_REGIONAL_ZOOM) {
    return canvas;
  }

  context.globalCompositeOperation = 'source-atop';
  context.fillStyle = colors.mapPark;
  PARKS.forEach((park) => fillRoundedShape(context, park.map(projectPoint)));
  if (tile.z >= MIN_GRID_ZOOM) {
    drawStreetGrid(context, tile, colors);
  }
  context.globalCompositeOperation = 'source-over';

  context.lineWidth = Math.max(2, 1.5 * (tile.z - MIN_REGIONAL_ZOOM));
  for (const highway of HIGHWAYS) {
    tracePath(highway);
    context.stroke();
  }

  if (tile.z >= MIN_LABEL_ZOOM) {
    context.fillStyle = colors.textMuted;
    context.font = `11px ${FONTS.medium}`;
    context.textAlign = 'center';
    for (const town of DEMO_TOWNS.filter(({ weight }) => tile.z > MIN_LABEL_ZOOM || weight > 3)) {
      const { x, y } = projectPoint(town);
      context.fillText(town.name, x, y + 38);
    }
  }
  return canvas;
}

function fillRoundedShape(context: CanvasRenderingContext2D, corners: Point[]): void {
  context.beginPath();
  [...corners, ...corners.slice(0, 1)].forEach((corner, index) => {
    const { x, y } = corner.add(corners[(index + 1) % corners.length] ?? corner).divideBy(2);
    if (index === 0) {
      context.moveTo(x, y);
    } else {
      context.quadraticCurveTo(corner.x, corner.y, x, y);
    }
  });
  context.fill();
}

function drawStreetGrid(context: CanvasRenderingContext2D, tile: Coords, colors: Colors): void {
  const getBlockOffset = (seed: number): number => (seed * BLOCK_SIZE) % TILE_SIZE;
  const parkX = getBlockOffset(3 * tile.x + 5 * tile.y);
  const parkY = getBlockOffset(5 * tile.x + 2 * tile.y);
  context.fillStyle = colors.mapPark;
  context.fillRect(parkX, parkY, BLOCK_SIZE, BLOCK_SIZE);
  context.fillStyle = colors.mapRoad;
  for (let offset = 0; offset < TILE_SIZE; offset += BLOCK_SIZE) {
    const streetWidth = offset === 0 ? 5 : 2;
    context.fillRect(offset, 0, streetWidth, TILE_SIZE);
    context.fillRect(0, offset, TILE_SIZE, streetWidth);
  }
}
