import {
  createBox,
  createFill,
  createOval,
  createShadow,
  createStroke,
  type Illustration,
} from './shapes';

export const headphones: Illustration = {
  background: ['#8394B4', '#2B3550'],
  shapes: [
    createShadow(256, 86),
    createStroke('#C5CDDD', 10, 'M122 180V138A78 78 0 0 1 278 138V180'),
    createStroke('#F5F6FA', 22, 'M131 102A78 78 0 0 1 269 102'),
    createBox('#F5F6FA', [104, 156, 44, 76], 20),
    createBox('#F5F6FA', [252, 156, 44, 76], 20),
    createBox('#E0A878', [136, 146, 28, 96], 14),
    createBox('#E0A878', [236, 146, 28, 96], 14),
  ],
};

export const laptop: Illustration = {
  background: ['#D3E4F7', '#7FA3D4'],
  shapes: [
    createShadow(230, 136),
    createBox('#252B3A', [94, 70, 212, 146], 12),
    createBox('#FFC9A3', [103, 79, 194, 126], 4),
    createOval('#FFF4DE', [250, 116, 17]),
    createFill('#B276B0', 'M103 205V170L160 118L222 178L252 154L297 188V205Z'),
    createFill('#5E54A8', 'M103 205V190Q160 160 210 186T297 182V205Z'),
    createFill('#EEF1F6', 'M72 212H328Q328 228 310 228H90Q72 228 72 212Z'),
    createBox('#C3CAD6', [178, 212, 44, 6], 3),
  ],
};

export const camera: Illustration = {
  background: ['#FBE0A6', '#E59A55'],
  shapes: [
    createShadow(232, 116),
    createBox('#C8452F', [112, 82, 28, 16], 4),
    createFill('#E9EBEF', 'M160 96L176 66H224L240 96Z'),
    createBox('#E9EBEF', [92, 92, 216, 138], 18),
    createBox('#30333C', [92, 128, 216, 82]),
    createBox('#30333C', [262, 103, 30, 15], 4),
    createOval('#C6CAD3', [200, 164, 57]),
    createOval('#1C1E25', [200, 164, 47]),
    createOval('#35588C', [200, 164, 29]),
    createOval('#FFFFFFB3', [189, 153, 8]),
  ],
};

export const watch: Illustration = {
  background: ['#BFD9D2', '#4F827C'],
  shapes: [
    createBox('#8A5330', [168, 24, 64, 252], 18),
    createStroke('#C99668', 2, 'M177 40V260M223 40V260'),
    createBox('#D6DAE0', [262, 140, 16, 20], 4),
    createOval('#D6DAE0', [200, 150, 68]),
    createOval('#FFFDF7', [200, 150, 58]),
    createStroke('#8D939E', 4, 'M200 100v8M200 192v8M150 150h8M242 150h8'),
    createStroke('#262B36', 6, 'M176 134L200 150L232 124'),
    createStroke('#D2452B', 2, 'M200 150L188 190'),
    createOval('#262B36', [200, 150, 6]),
  ],
};
