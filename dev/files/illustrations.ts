import {
  drawCircle,
  drawCloud,
  drawEllipse,
  drawFlower,
  drawRect,
  drawTree,
  fillPath,
  PALETTE,
  repeatShape,
  strokePath,
  transformShapes,
} from './shapes';

const { ink, gold, cream, white, sky, water, red, peach } = PALETTE;
const { paleGreen, green, darkGreen, paleWood, wood, darkWood } = PALETTE;

const getAccentColor = (index: number): string => [red, gold, darkGreen, water][index % 4] ?? red;
const drawBackground = (fill: string) => drawRect(0, 0, 1200, 900, fill);

const MEADOW = [
  drawBackground(sky),
  drawCircle(930, 190, 80, gold),
  drawCloud(170, 170),
  drawCloud(600, 110),
  fillPath('M0 400Q300 290 620 390T1200 350V900H0Z', paleGreen),
  fillPath('M0 520Q500 430 1200 510V900H0Z', green),
];

const drawSeedling = (x: number, hasFruit: boolean) =>
  transformShapes(`translate(${x} -28)`, [
    strokePath('M0 0V-95', darkGreen, 8),
    fillPath('M0 -30Q-52 -32 -50 -80Q-4 -80 0 -30M0 -55Q52 -57 50 -105Q4 -105 0 -55', darkGreen),
    fillPath('M0 -85Q-30 -118 0 -150Q28 -118 0 -85', paleGreen),
    hasFruit ? drawCircle(22, -32, 16, red) : '',
  ]);

const drawRaisedBed = (transform: string) =>
  transformShapes(transform, [
    fillPath('M0 0L45 -55H555L600 0Z', darkWood),
    repeatShape(5, (index) => drawSeedling(90 + index * 105, index % 2 === 0)),
    drawRect(0, 0, 600, 110, paleWood, 6),
    strokePath('M10 55H590', wood, 5),
    repeatShape(3, (index) => drawRect(index * 290 - 6, -6, 32, 128, wood, 5)),
  ]);

const drawHouse = (index: number) => {
  const top = 300 + ((index * 37) % 70);
  return transformShapes(`translate(${130 + index * 135} ${top})`, [
    drawRect(0, 0, 125, 520 - top, index % 2 ? cream : getAccentColor(index / 2)),
    fillPath('M-8 0L62 -65L133 0Z', ink),
    repeatShape(4, (pane) =>
      drawRect(24 + (pane % 2) * 50, pane < 2 ? 24 : 84, 27, 38, index % 2 ? water : cream, 4),
    ),
  ]);
};

const drawBunting = (top: number) =>
  strokePath(`M0 ${top}Q600 ${top + 240} 1200 ${top}`, ink, 4) +
  repeatShape(13, (index) => {
    const position = (index + 0.5) / 13;
    const y = top + 480 * position * (1 - position);
    return transformShapes(`translate(${position * 1200} ${y}) rotate(${22 - 44 * position})`, [
      fillPath('M-34 0H34L0 76Z', getAccentColor(index)),
    ]);
  });

const ILLUSTRATIONS = {
  garden: [
    ...MEADOW,
    drawTree(110, 490, 1.1),
    drawTree(1110, 480, 0.8),
    drawRaisedBed('translate(650 520) scale(0.66)'),
    drawRaisedBed('translate(170 660)'),
    strokePath('M1010 690q70 10 10 80M900 750l-55 -70', ink, 16),
    drawRect(895, 670, 125, 125, ink, 18),
    drawRect(895, 705, 125, 16, gold),
  ],
  gate: [
    ...MEADOW,
    fillPath('M560 480H640L860 900H340Z', cream),
    repeatShape(3, (index) =>
      drawCircle(index * 125, 600 + index * 12, 150 - index * 12, darkGreen),
    ),
    repeatShape(3, (index) =>
      drawCircle(1200 - index * 125, 600 + index * 12, 150 - index * 12, darkGreen),
    ),
    repeatShape(6, (index) => fillPath(`M${389 + index * 74} 740V390l26 -38l26 38V740Z`, paleWood)),
    strokePath('M385 450H815M385 680H815M395 675L805 455', wood, 34),
    repeatShape(
      2,
      (index) =>
        drawRect(305 + index * 530, 330, 60, 440, darkWood, 8) +
        drawCircle(335 + index * 530, 305, 32, darkWood),
    ),
    strokePath('M345 450H450M345 680H450M790 560H860', ink, 16),
    repeatShape(3, (index) => drawFlower(90 + index * 80, 740 + (index % 2) * 35, white)),
    repeatShape(3, (index) => drawFlower(960 + index * 80, 770 - (index % 2) * 35, red)),
  ],
  soup: [
    drawBackground(peach),
    drawRect(0, 540, 1200, 360, cream),
    repeatShape(10, (index) => drawRect(index * 130, 540, 46, 360, '#CF5F4526')),
    repeatShape(3, (index) => drawRect(0, 580 + index * 120, 1200, 46, '#CF5F4526')),
    drawRect(690, 630, 420, 40, darkWood, 20),
    fillPath('M715 635C690 390 1110 390 1085 635Z', wood),
    repeatShape(3, (index) => strokePath(`M${800 + index * 80} 555q10 -45 45 -62`, cream, 15)),
    drawEllipse(420, 735, 280, 45, white),
    fillPath('M160 480C160 810 680 810 680 480Z', ink),
    strokePath('M205 590Q420 690 635 590', gold, 10),
    drawEllipse(420, 480, 260, 72, white),
    drawEllipse(420, 485, 230, 54, red),
    strokePath('M330 485c30 -35 190 -25 160 8c-20 20 -110 16 -85 -8', cream, 8),
    repeatShape(4, (index) =>
      drawEllipse(270 + index * 98, 474 + (index % 2) * 30, 14, 7, darkGreen),
    ),
    repeatShape(3, (index) =>
      strokePath(`M${325 + index * 95} 360q-40 -45 0 -90t0 -90`, white, 16),
    ),
    strokePath('M810 775L1030 745', water, 18),
    drawEllipse(780, 780, 55, 30, water),
  ],
  river: [
    drawBackground(peach),
    drawCircle(880, 230, 120, gold),
    drawCloud(130, 140),
    strokePath('M520 150q22 -22 44 0q22 -22 44 0M640 105q16 -16 32 0q16 -16 32 0', ink, 6),
    repeatShape(7, drawHouse),
    drawTree(50, 520, 1),
    drawTree(1150, 520, 1.1),
    drawRect(0, 515, 1200, 45, paleWood),
    drawRect(0, 560, 1200, 340, water),
    repeatShape(12, (index) =>
      strokePath(`M${(index * 337) % 1120} ${600 + index * 24}h110`, sky, 8),
    ),
    drawRect(430, 650, 330, 75, cream, 14),
    drawRect(415, 638, 360, 20, red, 10),
    drawRect(690, 595, 22, 45, ink, 4),
    repeatShape(4, (index) => drawCircle(483 + index * 75, 688, 16, ink)),
    fillPath('M340 715H880Q850 790 780 790H390Q350 770 340 715Z', ink),
    strokePath('M385 742H825', gold, 7),
  ],
  guitar: [
    drawBackground(ink),
    drawCircle(600, 450, 360, '#24467A'),
    transformShapes('translate(480 570) rotate(42)', [
      fillPath(
        'M0 -215C150 -215 135 -105 112 -60C100 -20 175 20 175 105C175 270 -175 270 -175 105C-175 20 -100 -20 -112 -60C-135 -105 -150 -215 0 -215Z',
        paleWood,
      ),
      drawRect(-27, -480, 54, 390, darkWood),
      repeatShape(8, (index) => drawRect(-27, -450 + index * 40, 54, 4, gold)),
      repeatShape(3, (index) => strokePath(`M-54 ${-560 + index * 32}H54`, cream, 14)),
      drawRect(-38, -585, 76, 115, wood, 16),
      drawCircle(0, -55, 66, red),
      drawCircle(0, -55, 54, darkWood),
      drawRect(-62, 105, 124, 28, darkWood, 10),
      repeatShape(6, (index) => strokePath(`M${index * 8 - 20} 118V-490`, cream, 2)),
    ]),
    ...['250 330', '880 620', '420 210'].map((position) =>
      transformShapes(`translate(${position})`, [
        strokePath('M0 0V-85L70 -102V-17', gold, 10),
        drawEllipse(-17, 2, 22, 17, gold),
        drawEllipse(53, -15, 22, 17, gold),
      ]),
    ),
  ],
  hall: [
    ...MEADOW,
    drawTree(130, 700, 1.5),
    drawTree(1080, 700, 1.3),
    fillPath('M535 730H665L780 900H420Z', peach),
    drawRect(280, 470, 640, 265, cream),
    fillPath('M240 480L340 350H860L960 480Z', red),
    fillPath('M470 735V430L600 310L730 430V735Z', white),
    strokePath('M455 440L600 305L745 440', ink, 22),
    drawCircle(600, 445, 42, gold),
    strokePath('M600 420V445l18 12', ink, 6),
    fillPath('M535 735V600a65 65 0 0 1 130 0V735Z', ink),
    ...[315, 395, 755, 835].map((x) => drawRect(x, 540, 50, 115, water, 10)),
    repeatShape(4, (index) => drawFlower(210 + index * 65, 765, index % 2 ? white : red)),
    repeatShape(4, (index) => drawFlower(795 + index * 65, 765, index % 2 ? red : white)),
    drawBunting(70),
  ],
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

export const buildIllustrationSvg = (name: IllustrationName): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 1200 900">${ILLUSTRATIONS[name].join('')}</svg>`;
