import {
  createBox,
  createFill,
  createOval,
  createShadow,
  createStroke,
  type Illustration,
} from './shapes';

export const bicycle: Illustration = {
  background: ['#D5F0EE', '#74BDC0'],
  shapes: [
    createShadow(236, 130),
    { ...createOval('#2B3340', [126, 184, 47]), strokeWidth: 8 },
    { ...createOval('#2B3340', [274, 184, 47]), strokeWidth: 8 },
    createStroke('#E2553D', 8, 'M126 184L168 120H252L192 184ZM192 184L162 102M274 184L244 94'),
    createStroke('#2B3340', 8, 'M244 94L240 82H262Q276 84 272 98'),
    createStroke('#7A4A2B', 11, 'M146 98H178'),
    createOval('#2B3340', [192, 184, 11]),
  ],
};

export const tent: Illustration = {
  background: ['#FFD9A8', '#E98F86'],
  shapes: [
    createOval('#FFF6DE', [292, 76, 26]),
    createFill('#A9769B', 'M0 220V170L92 84L190 180L290 128L400 196V220Z'),
    createFill('#3E6B5A', 'M0 300V212Q200 186 400 212V300Z'),
    createShadow(246, 124),
    createFill('#F7B733', 'M86 244Q118 112 200 108Q282 112 314 244Z'),
    createFill('#E58E26', 'M140 244Q156 124 200 108Q244 124 260 244Z'),
    createFill('#53331F', 'M168 244Q176 172 200 154Q224 172 232 244Z'),
  ],
};

export const suitcase: Illustration = {
  background: ['#FCE3D6', '#E7A08C'],
  shapes: [
    createShadow(264, 76),
    createStroke('#39414F', 8, 'M178 90V42H222V90'),
    createOval('#39414F', [162, 253, 11]),
    createOval('#39414F', [238, 253, 11]),
    createBox('#2F7F93', [136, 84, 128, 164], 22),
    createStroke('#58A3B5', 8, 'M166 112V220M200 112V220M234 112V220'),
    createOval('#FFD66B', [232, 196, 16]),
  ],
};
