import {useId, useState} from 'react';
import type {Camera, Point} from './projection.utils';

const TILE_SIZE_PX = 960;
const ROTATION_DEGREES = -14;
const LIGHT_COLORS = {
  land: '#edf1f4',
  street: '#ffffff',
  park: '#d5ead7',
  water: '#c3e0f5',
};
const DARK_COLORS = {
  land: '#1a2733',
  street: '#2e4052',
  park: '#1b3629',
  water: '#12344f',
};

const STREET_XS = [24, 92, 150, 226, 288, 346, 470, 528, 616, 680, 756, 818];
const STREET_YS = [
  30, 84, 150, 212, 268, 330, 384, 502, 556, 612, 676, 740, 796, 912,
];
const STREETS_PATH = [
  ...STREET_XS.map(x => `M${x} 0v${TILE_SIZE_PX}`),
  ...STREET_YS.map(y => `M0 ${y}h${TILE_SIZE_PX}`),
].join('');
const AVENUES_PATH = 'M408 0v960M892 0v960M0 446h960M0 854h960';
const PARKS_PATH =
  'M291 333h109v48H291zM473 559h52v50h-52zM531 215h82v50h-82zM349 679h51v114h-51zM95 87h128v60H95zM759 505h56v104h-56z';
const RIVER_PATH =
  'M720 0c0 120 50 180 30 300s-90 150-110 250-70 120-60 210 140 100 140 200';

interface StreetPatternProps {
  camera: Camera;
  center: Point;
  isDark: boolean;
}

/** An invented city that repeats in every direction, and pans and zooms with the camera. */
export function StreetPattern({camera, center, isDark}: StreetPatternProps) {
  const patternId = useId();
  const [anchor] = useState(camera);
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  return (
    <svg width="100%" height="100%" aria-hidden>
      <pattern
        id={patternId}
        width={TILE_SIZE_PX}
        height={TILE_SIZE_PX}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${center.x} ${center.y}) ${getTileTransform(anchor, camera)}`}>
        <path d={STREETS_PATH} stroke={colors.street} strokeWidth={4.5} />
        <path d={PARKS_PATH} fill={colors.park} />
        <path
          d={RIVER_PATH}
          fill="none"
          stroke={colors.water}
          strokeWidth={30}
        />
        <path d={AVENUES_PATH} stroke={colors.street} strokeWidth={13} />
      </pattern>
      <rect width="100%" height="100%" fill={colors.land} />
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}

function getTileTransform(anchor: Camera, camera: Camera): string {
  // The scale wraps at each zoom level, so that blocks keep a readable size.
  const scale = 2 ** ((camera.zoom - anchor.zoom) % 1);
  const {x, y} = new window.DOMMatrix()
    .rotate(-ROTATION_DEGREES)
    .scale(2 ** camera.zoom / scale)
    .transformPoint({x: anchor.x - camera.x, y: anchor.y - camera.y});
  // SVG transforms have single precision, so whole tiles are removed from the distance.
  const wrapDistance = (distance: number) =>
    (distance % TILE_SIZE_PX) - TILE_SIZE_PX / 2;
  return `rotate(${ROTATION_DEGREES}) scale(${scale}) translate(${wrapDistance(x)} ${wrapDistance(y)})`;
}
