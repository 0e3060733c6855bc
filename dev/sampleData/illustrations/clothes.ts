import {
  createBox,
  createFill,
  createOval,
  createShadow,
  createStroke,
  type Illustration,
} from './shapes';

const LONG_SLEEVE_OUTLINE =
  'M172 62H228L268 76Q284 82 289 102L312 212L282 220L258 132V240H142V132L118 220L88 212L111 102Q116 82 132 76Z';

export const sweater: Illustration = {
  background: ['#BBA6E4', '#65509F'],
  shapes: [
    createFill('#F7F0E4', LONG_SLEEVE_OUTLINE),
    createFill('#CDBFA8', 'M172 62H228Q222 88 200 88T172 62Z'),
    createStroke('#E2D5BF', 9, 'M172 64Q178 88 200 88T228 64M90 217L116 224M310 217L284 224'),
    createBox('#E2D5BF', [142, 232, 116, 16], 5),
    createStroke(
      '#7C66B8',
      6,
      'M150 138l12.5-12 12.5 12 12.5-12 12.5 12 12.5-12 12.5 12 12.5-12 12.5 12',
    ),
    createStroke('#E59A55', 5, 'M150 156H250'),
  ],
};

export const raincoat: Illustration = {
  background: ['#A9C9DE', '#4A7396'],
  shapes: [
    createFill('#F8C537', LONG_SLEEVE_OUTLINE),
    createBox('#F8C537', [142, 220, 116, 38], 8),
    createOval('#EDB01F', [200, 64, 38, 32]),
    createOval('#8F6410', [200, 68, 23, 21]),
    createStroke('#C98F14', 5, 'M200 96V255M160 190L172 214M240 190L228 214'),
    createStroke(
      '#FFFFFF80',
      4,
      'M84 56l-6 16M116 30l-6 16M304 44l-6 16M334 96l-6 16M66 124l-6 16',
    ),
  ],
};

export const sneaker: Illustration = {
  background: ['#D8F1DF', '#6FBF9A'],
  shapes: [
    createShadow(220, 124),
    createFill(
      '#F0604D',
      'M90 192Q84 140 98 102Q128 132 160 108L176 88Q216 142 284 158Q314 166 316 192Z',
    ),
    createFill('#C9412F', 'M90 192Q86 160 90 136Q128 150 134 192Z'),
    createStroke('#FFFFFF', 6, 'M190 110L174 124M207 124L191 139M226 137L210 152'),
    createBox('#FFFFFF', [82, 186, 238, 30], 15),
    createStroke('#2B3340', 5, 'M98 215H304'),
  ],
};
