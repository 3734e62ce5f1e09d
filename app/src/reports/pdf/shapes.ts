export function roundedRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const r = Math.min(radius, width / 2, height / 2);
  const [right, bottom] = [x + width, y + height];
  const cornerTo = (toX: number, toY: number): string => `A ${r} ${r} 0 0 1 ${toX} ${toY}`;
  return [
    `M ${x + r} ${y} H ${right - r} ${cornerTo(right, y + r)}`,
    `V ${bottom - r} ${cornerTo(right - r, bottom)}`,
    `H ${x + r} ${cornerTo(x, bottom - r)}`,
    `V ${y + r} ${cornerTo(x + r, y)} Z`,
  ].join(' ');
}

export function oval(cx: number, cy: number, rx: number, ry = rx): string {
  const halfTo = (x: number): string => `A ${rx} ${ry} 0 0 1 ${x.toFixed(3)} ${cy.toFixed(3)}`;
  return `M ${(cx - rx).toFixed(3)} ${cy.toFixed(3)} ${halfTo(cx + rx)} ${halfTo(cx - rx)} Z`;
}

export function polyline(points: readonly {x: number; y: number}[]): string {
  return `M ${points.map(({x, y}) => `${x.toFixed(3)} ${y.toFixed(3)}`).join(' L ')}`;
}
