import {canvas} from './room';

const ENTRIES = [
  ['Occupation', 'Desk work, about 9 h a day'],
  ['Main complaint', 'Stiff neck, worse by afternoon'],
  ['Since', 'Last spring, no injury'],
  ['Past injuries', 'Left ankle sprain at school'],
  ['Medication', 'None'],
  ['Exercise', 'Walks, swims once a week'],
  ['Pain today', '3 out of 10'],
  ['Goal', 'A full day with no headache'],
];

export function drawPaperChart(): string {
  const rows = ENTRIES.map(([label, answer], index) => {
    const y = 290 + index * 104;
    return `<text x="130" y="${y}" font-size="20" fill="#555">${label}</text>
      <text x="150" y="${y + 42}" font-size="32" font-style="italic" fill="#24408E">${answer}</text>
      <path d="M130 ${y + 54}H770" stroke="#BBB"/>`;
  });
  return canvas(
    '<rect width="900" height="1200" fill="url(#floor)"/>',
    '<g transform="rotate(-1.2 450 600)" font-family="sans-serif">',
    '<rect x="70" y="60" width="760" height="1080" fill="#FCFBF6"/>',
    '<text x="130" y="180" font-size="42" font-weight="bold" fill="#222">Client intake chart</text>',
    '<path d="M130 212H770" stroke="#222" stroke-width="3"/>',
    ...rows,
    '</g>',
  );
}
