// The drawings on a banner that has no picture, as SVG paths. The logo covers the lower left.

export const CANVAS = { width: 300, height: 100, line: 1.5 };

const circle = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

export const STRIPES = times(6, (index) => `M${index * 60} 0h30l-30 100h-30z`);

export const MOTIFS = {
  football: [
    'M130 0v100M300 12h-52v76h52M300 32h-20v36h20M248 34a20 20 0 0 0 0 32',
    circle(130, 50, 26),
    circle(130, 50, 1),
    circle(262, 50, 1),
  ].join(''),
  futsal: [
    'M130 0v100M300 4a40 40 0 0 0-40 40v12a40 40 0 0 0 40 40M300 38h-8v24h8',
    circle(130, 50, 20),
    circle(130, 50, 1),
    circle(236, 50, 1),
  ].join(''),
  cricket: [
    'M232 100V32M246 100V32M260 100V32M233 26h11M248 25l11-5M150 63l18-14M153 67l18-14',
    'M20 18q70 0 118 30M50 8q52 4 90 30',
    circle(160.5, 58, 12),
  ].join(''),
  badminton: [
    'M110 12h176v76H110zM110 20h176M110 80h176M120 12v76M276 12v76M174 12v76M222 12v76',
    'M110 50h64M222 50h64M198 4v92',
  ].join(''),
  volleyball: [
    'M0 22h180M0 46h180M180 14v86',
    times(14, (index) => `M${12 + index * 12} 22v24`),
    'M0 34h180',
    circle(242, 46, 28),
    'M242 46q-10-14 0-28M242 46q17-2 24 14M242 46q-7 16-24 14',
    'M252 46q-8-13 1-25M237 55q15 0 20 14M237 37q-7 14-22 12',
  ].join(''),
  esports: [
    'M196 26h60q16 0 21 20l4 20q1 13-11 13q-7 0-16-14h-56q-9 14-16 14q-12 0-11-13l4-20q5-20 21-20z',
    'M190 46h18M199 37v18M0 20h90l14 14h46M0 36h70l22 22h48',
    circle(248, 50, 3.5),
    circle(258, 41, 3.5),
    circle(153, 34, 3),
    circle(143, 58, 3),
  ].join(''),
};
