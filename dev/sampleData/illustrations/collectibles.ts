import {
  createBox,
  createFill,
  createOval,
  createShadow,
  createStroke,
  type Illustration,
} from './shapes';

function createBook(coverColor: string, background: Illustration['background']): Illustration {
  return {
    background,
    shapes: [
      createShadow(258, 90),
      createBox('#FFFAEE', [136, 50, 142, 202], 6),
      createBox(coverColor, [124, 44, 146, 212], 8),
      createBox('#00000026', [136, 44, 4, 212]),
      createStroke('#FFF3DA', 7, 'M170 78H238M184 96H224'),
      createOval('#F6C667', [204, 166, 34]),
      createFill('#FFF3DA', 'M156 228V190Q180 168 204 188T252 184V228Z'),
      createStroke(coverColor, 4, 'M156 210Q180 190 204 208T252 204'),
    ],
  };
}

export const navyBook = createBook('#27365E', ['#F5AE66', '#CE4B35']);
export const greenBook = createBook('#2F6650', ['#EFE6C8', '#B7B37E']);
export const redBook = createBook('#A8353A', ['#F6DAD5', '#D3939A']);
export const blueBook = createBook('#25688F', ['#D2EAF0', '#7DB2C8']);

export const vinylRecord: Illustration = {
  background: ['#F6D5C0', '#C9777A'],
  shapes: [
    createShadow(236, 126),
    createOval('#1E1F26', [244, 152, 80]),
    { ...createOval('#3C3E4A', [244, 152, 64]), strokeWidth: 2 },
    { ...createOval('#3C3E4A', [244, 152, 48]), strokeWidth: 2 },
    createOval('#F2B441', [244, 152, 27]),
    createBox('#24507A', [76, 68, 166, 166], 5),
    createOval('#F2B441', [184, 122, 30]),
    createBox('#FFF7E8', [94, 168, 130, 48], 3),
    createStroke('#24507A', 9, 'M113 166v26M132 166v26M168 166v26M187 166v26M206 166v26'),
  ],
};

const PERFORATION_OFFSETS = Array.from({ length: 9 }, (_, index) => index * 20);

export const stamp: Illustration = {
  background: ['#6F8F86', '#2F4A48'],
  shapes: [
    ...PERFORATION_OFFSETS.flatMap(offset => [
      createBox('#FFFAEE', [114 + offset, 56, 12, 188], 3),
      createBox('#FFFAEE', [106, 64 + offset, 188, 12], 3),
    ]),
    createBox('#FFFAEE', [113, 63, 174, 174]),
    createBox('#BFDDE8', [126, 76, 148, 148]),
    createOval('#E2553D', [242, 108, 17]),
    createFill('#35588C', 'M126 224V208Q168 176 186 126H210Q230 176 274 208V224Z'),
    createFill('#FFFFFF', 'M186 126H210L224 156L208 148L198 160L188 148L173 156Z'),
  ],
};

export const coin: Illustration = {
  background: ['#8C4A5A', '#45202F'],
  shapes: [
    createOval('#00000033', [206, 158, 96]),
    createOval('#E4E7EC', [200, 150, 96]),
    createOval('#B9BFCA', [200, 150, 82]),
    { ...createOval('#E4E7EC', [200, 150, 70]), strokeWidth: 2 },
    createFill(
      '#F7F8FA',
      'M200 100L213 134L249 136L221 159L230 194L200 174L170 194L179 159L151 136L187 134Z',
    ),
  ],
};
