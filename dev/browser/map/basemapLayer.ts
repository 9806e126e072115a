import { FONTS, type Theme } from '@/constants/theme';
import {
  type Coords,
  CRS,
  GridLayer,
  type LatLngExpression,
  latLng,
  latLngBounds,
  type Point,
} from 'leaflet';
import { DEMO_TOWNS } from '../../demo/towns';
import { LAND_OUTLINES } from './landOutlines';

const TILE_SIZE = 512;
const MIN_LABEL_ZOOM = 9;
const MIN_GRID_ZOOM = 12;
const GRID_SPACING = 128;

/** Coastlines, borders and the demo's town names. At street zoom, a grid makes panning visible. */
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

  const origin = tile.multiplyBy(TILE_SIZE);
  const projectPoint = (position: LatLngExpression): Point =>
    CRS.EPSG3857.latLngToPoint(latLng(position), tile.z).subtract(origin);
  const tileBounds = latLngBounds(
    CRS.EPSG3857.pointToLatLng(origin, tile.z),
    CRS.EPSG3857.pointToLatLng(origin.add([TILE_SIZE, TILE_SIZE]), tile.z),
  );

  context.fillStyle = colors.mapLand;
  context.strokeStyle = colors.mapRoad;
  for (const outline of LAND_OUTLINES.filter(({ bounds }) => bounds.intersects(tileBounds))) {
    context.beginPath();
    outline.points.map(projectPoint).forEach(({ x, y }) => context.lineTo(x, y));
    context.fill();
    context.stroke();
  }

  if (tile.z >= MIN_GRID_ZOOM) {
    context.globalCompositeOperation = 'source-atop';
    context.fillStyle = colors.mapRoad;
    for (let offset = GRID_SPACING / 2; offset < TILE_SIZE; offset += GRID_SPACING) {
      context.fillRect(offset, 0, 3, TILE_SIZE);
      context.fillRect(0, offset, TILE_SIZE, 3);
    }
    context.globalCompositeOperation = 'source-over';
  }

  if (tile.z >= MIN_LABEL_ZOOM) {
    context.fillStyle = colors.textMuted;
    context.font = `10px ${FONTS.medium}`;
    context.textAlign = 'center';
    for (const town of DEMO_TOWNS.filter(({ weight }) => tile.z > MIN_LABEL_ZOOM || weight > 3)) {
      const { x, y } = projectPoint(town);
      context.fillText(town.name, x, y + 36);
    }
  }
  return canvas;
}
