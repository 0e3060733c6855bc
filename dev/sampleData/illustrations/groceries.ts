import {
  createBox,
  createFill,
  createOval,
  createShadow,
  createStroke,
  type Illustration,
} from './shapes';

export const coffeeBag: Illustration = {
  background: ['#D9B48A', '#8A5A38'],
  shapes: [
    createShadow(256, 88),
    createFill('#FBF1E1', 'M142 66H258L272 240Q273 255 258 255H142Q127 255 128 240Z'),
    createFill('#EBDCC3', 'M246 66H258L272 240Q273 255 258 255H248Z'),
    createBox('#4A2C1A', [136, 48, 128, 24], 6),
    createBox('#D9603B', [152, 104, 88, 124], 10),
    createOval('#FBF1E1', [196, 148, 20, 27]),
    createStroke('#D9603B', 5, 'M199 120C184 140 208 156 193 176'),
    createStroke('#FBF1E1', 6, 'M172 194H220M182 209H210'),
  ],
};

export const coffeeCup: Illustration = {
  background: ['#F0D9B8', '#C08F5E'],
  shapes: [
    createOval('#0000001F', [205, 158, 108]),
    createOval('#FFFAF2', [200, 150, 108]),
    createOval('#EADFCE', [203, 155, 78]),
    createBox('#2F6F6A', [258, 137, 62, 26], 13),
    createOval('#37817B', [200, 150, 74]),
    createOval('#A9683A', [200, 150, 62]),
    createFill('#FCEFDA', 'M200 190C142 152 168 104 200 130C232 104 258 152 200 190Z'),
  ],
};

export const receipt: Illustration = {
  background: ['#DDD6C6', '#9C9582'],
  shapes: [
    createBox('#0000001A', [138, 48, 140, 212], 4),
    createFill(
      '#FFFEFA',
      'M130 40H270V258l-14-10-14 10-14-10-14 10-14-10-14 10-14-10-14 10-14-10-14 10Z',
    ),
    createStroke('#55524A', 9, 'M172 70H228'),
    createStroke(
      '#C4C0B4',
      6,
      'M150 104H206M234 104H250M150 124H192M234 124H250M150 144H212M234 144H250',
    ),
    createStroke('#55524A', 7, 'M150 174H180M224 174H250'),
    createStroke(
      '#55524A',
      3,
      'M160 200v26m7 0v-26m4 0v26m9 0v-26m8 0v26m3 0v-26m9 0v26m6 0v-26m10 0v26m3 0v-26m8 0v26m9 0v-26m4 0v26',
    ),
  ],
};

export const oilBottle: Illustration = {
  background: ['#EEF0C4', '#A9B865'],
  shapes: [
    createShadow(260, 62),
    createFill(
      '#3F5A26',
      'M186 58H214V92C214 112 242 112 242 142V246Q242 260 228 260H172Q158 260 158 246V142C158 112 186 112 186 92Z',
    ),
    createBox('#D8A93B', [182, 38, 36, 30], 5),
    createBox('#FAF5E0', [158, 154, 84, 78]),
    createFill('#7FA046', 'M196 184Q202 162 228 166Q220 188 196 184Z'),
    createOval('#3F5A26', [192, 202, 12, 16]),
    createStroke('#FFFFFF40', 6, 'M171 142Q172 128 184 121'),
  ],
};

export const teaBowl: Illustration = {
  background: ['#DCEBD2', '#7FAE8A'],
  shapes: [
    createShadow(246, 72),
    createBox('#2C3542', [166, 226, 68, 20], 6),
    createFill('#3C4858', 'M104 136H296C296 200 262 234 200 234S104 200 104 136Z'),
    createOval('#EFE9DA', [200, 136, 96, 28]),
    createOval('#79AE45', [200, 141, 80, 20]),
    createOval('#A3CC6E', [190, 139, 42, 9]),
    createStroke('#FFFFFFB3', 7, 'M180 90C166 74 192 66 180 48M220 90C206 74 232 66 220 48'),
  ],
};

function createJar(contentColor: string, background: Illustration['background']): Illustration {
  return {
    background,
    shapes: [
      createShadow(250, 88),
      createBox('#FFFFFF99', [126, 78, 148, 172], 30),
      createBox(contentColor, [134, 104, 132, 138], 24),
      createBox('#5B4033', [138, 54, 124, 32], 8),
      createBox('#FFF8EA', [158, 142, 84, 60], 8),
      createStroke(contentColor, 7, 'M176 163H224M186 182H214'),
      createStroke('#FFFFFF59', 7, 'M146 130V210'),
    ],
  };
}

export const honeyJar = createJar('#E39A1C', ['#FFEFC2', '#F0BE62']);
export const kimchiJar = createJar('#D2452B', ['#FBDDCB', '#E59478']);
