import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import type { Point, Size } from './camera';

const TILE_SIZE = 640;

const LIGHT_PALETTE = { land: '#e9eee8', park: '#d3e8cd', water: '#bfdcf3', street: '#ffffff' };
const DARK_PALETTE = { land: '#1a2433', park: '#1b3530', water: '#173656', street: '#2f3d52' };

// A path that leaves the tile enters it again at the same offset on the opposite edge.
const PARKS = 'M400 60h110v88H400zM140 400h100v110H140zM545 500h70v64h-70z';
const RIVER = 'M0 330C90 330 130 262 210 270S330 400 450 410S560 330 640 330';
const MAIN_STREETS = 'M270 0L286 400L270 640M0 180L150 186L520 156L640 180M0 580L300 574L640 580';
const SIDE_STREETS = [
  'M180 0L196 350M180 640L176 578',
  'M362 0L378 480L362 640',
  'M450 162L460 576',
  'M60 0L72 300L60 640',
  'M560 0L566 166M560 640L558 580',
  'M66 92L364 72',
  'M282 270L640 240M0 240L70 236',
  'M458 478L640 470M0 470L66 468',
].join('');

type MapTilesProps = {
  /** The screen position of the top left corner of any one tile. */
  origin: Point;
  size: Size;
};

function getTileOffsets(origin: number, length: number): number[] {
  const firstOffset = origin - Math.ceil(origin / TILE_SIZE) * TILE_SIZE;
  const tileCount = Math.ceil((length - firstOffset) / TILE_SIZE);
  return Array.from({ length: tileCount }, (_, index) => firstOffset + index * TILE_SIZE);
}

/** An invented neighbourhood, repeated to fill `size`. */
export function MapTiles({ origin, size }: MapTilesProps) {
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const transforms = getTileOffsets(origin.x, size.width).flatMap(x =>
    getTileOffsets(origin.y, size.height).map(y => `translate(${x} ${y})`),
  );
  return (
    <>
      <Rect width="100%" height="100%" fill={palette.land} />
      {transforms.map((transform, index) => (
        <G key={index} transform={transform} fill="none">
          <Path d={PARKS} fill={palette.park} />
          <Path d={RIVER} stroke={palette.water} strokeWidth={22} />
          <Path d={SIDE_STREETS} stroke={palette.street} strokeWidth={5} />
          <Path d={MAIN_STREETS} stroke={palette.street} strokeWidth={11} />
        </G>
      ))}
    </>
  );
}
