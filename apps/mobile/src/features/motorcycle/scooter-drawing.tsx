import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

export const SCOOTER_SIZE = { width: 360, height: 216 };

const AXLE_Y = 162;
const FRONT_AXLE_X = 78;
const REAR_AXLE_X = 274;
const SPOKE_ANGLES = [20, 92, 164, 236, 308];
const THIN_STROKE_RATIO = 0.6;

// The left side of the scooter, on which the CVT is mounted.
const PATHS = {
  ground: 'M34 198H332',
  spoke: 'M-2.5 -5L-1.5 -25M2.5 -5L4.5 -25',
  fork: 'M75 160L96 106L104 109L82 163A3.8 3.8 0 0 1 75 160Z',
  frontFender:
    'M41 134C50 119 68 113 86 115C102 117 113 127 117 141L103 143C98 133 90 129 78 128C64 126 52 128 41 134Z',
  legShield:
    'M118 54L135 54C143 62 147 72 143 82C136 98 136 118 141 136Q143 143 152 143H184L186 154L128 154L108 100Z',
  frontCover:
    'M117 53C99 62 79 82 66 103Q63 109 71 109L94 109C111 112 122 130 123 155Q123 165 134 165H196Q203 165 207 158L212 149H146Q135 149 133 138C131 120 124 106 124 92C124 78 131 68 127 55Z',
  headlight: 'M68 101C73 93 79 86 85 80C92 82 101 80 109 77C102 92 88 100 68 101Z',
  mirror: 'M131 32L133 22L139 15M137 14C134 8 140 3 148 4C153 6 151 13 146 15Q140 17 137 14Z',
  handlebarCover: 'M107 45C110 36 119 30 130 31L140 34C144 40 141 48 133 54H118Q110 52 107 45Z',
  brakeLever: 'M126 47Q136 53 154 53',
  grip: 'M133 38L157 41A3.4 3.4 0 0 1 156 48L132 45A3.5 3.5 0 0 1 133 38Z',
  shockAbsorber: 'M287 150L281 104M279 137L291 133M278 131L290 127M277 125L289 121M276 119L288 115',
  rearFender: 'M296 100L311 93C316 106 323 120 331 134L324 138C318 122 308 110 296 100Z',
  rearCover:
    'M176 97L232 94C262 86 298 77 329 72C328 82 321 90 311 95C286 108 256 112 238 122C226 129 220 140 212 149H166L167 143C184 141 187 120 176 97Z',
  tailLight: 'M329 72C328 81 323 88 315 92L303 86Z',
  grabRail: 'M296 77L311 64Q314 62 318 62L329 62L327 66L316 67L309 75Z',
  seat: 'M176 98C170 92 173 84 186 83C202 83 216 87 230 81C246 71 278 66 299 67Q307 69 304 77C278 82 256 91 233 97C214 101 194 99 176 98Z',
  coverSeams: 'M186 111C216 114 258 103 296 90M204 121L222 119M203 127L217 125.5M202 133L212 132',
  engine: 'M208 150L228 120H242L238 150Z',
  airBox: 'M232 146L237 132Q239 128 244 127L266 124Q272 124 273 130L274 146Z',
  transmissionCase: 'M222 144L274 144A17 17 0 0 1 274 178L222 174A15 15 0 0 1 222 144Z',
  belt: 'M223 152L274 151A10 10 0 0 1 274 171L223 166A7 7 0 0 1 223 152Z',
};

function Wheel({ centerX, strokeWidth }: { centerX: number; strokeWidth: number }): ReactNode {
  return (
    <G transform={`translate(${centerX} ${AXLE_Y})`}>
      <Circle r={30} strokeWidth={10} strokeOpacity={0.3} />
      <Circle r={35} />
      <Circle r={25} />
      {SPOKE_ANGLES.map((angle) => (
        <Path key={angle} d={PATHS.spoke} transform={`rotate(${angle})`} strokeWidth={strokeWidth} />
      ))}
    </G>
  );
}

/** SVG elements within SCOOTER_SIZE, painted from back to front. The caller provides the Svg. */
export function ScooterDrawing({ strokeWidth }: { strokeWidth: number }): ReactNode {
  const { accent, accentTint, surface } = useTheme().colors;
  const thinStrokeWidth = strokeWidth * THIN_STROKE_RATIO;
  return (
    <G fill="none" stroke={accent} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
      <Path d={PATHS.ground} strokeOpacity={0.3} />
      <Wheel centerX={FRONT_AXLE_X} strokeWidth={thinStrokeWidth} />
      <Wheel centerX={REAR_AXLE_X} strokeWidth={thinStrokeWidth} />
      <Circle cx={FRONT_AXLE_X} cy={AXLE_Y} r={15} fill={surface} strokeWidth={thinStrokeWidth} />
      <Circle cx={FRONT_AXLE_X} cy={AXLE_Y} r={10.5} strokeDasharray={[0.1, 5.4]} />
      <Path d={PATHS.shockAbsorber} />
      <G fill={accent} fillOpacity={0.3}>
        <Path d={PATHS.legShield} />
        <Path d={PATHS.rearFender} />
        <Path d={PATHS.engine} />
      </G>
      <G fill={surface}>
        <Path d={PATHS.fork} />
        <Path d={PATHS.frontFender} />
        <Path d={PATHS.frontCover} />
        <Path d={PATHS.mirror} />
        <Path d={PATHS.handlebarCover} />
        <Path d={PATHS.grabRail} />
        <Path d={PATHS.airBox} />
        <Path d={PATHS.rearCover} />
        <Path d={PATHS.transmissionCase} />
      </G>
      <Path d={PATHS.brakeLever} />
      <G fill={accent}>
        <Path d={PATHS.seat} />
        <Path d={PATHS.grip} />
      </G>
      <G strokeWidth={thinStrokeWidth}>
        <Path d={PATHS.coverSeams} />
        <Path d={PATHS.headlight} fill={accentTint} />
        <Path d={PATHS.tailLight} fill={accentTint} />
        <Path d={PATHS.belt} />
        <Circle cx={223} cy={159} r={7} fill={accentTint} />
        <Circle cx={REAR_AXLE_X} cy={161} r={10} fill={accentTint} />
      </G>
    </G>
  );
}
