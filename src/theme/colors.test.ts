import { ansiColors, darkColors, lightColors, tileColors } from './colors';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

it('keeps every text colour at a contrast of 4.5 or better on its grounds', () => {
  const tones = ['text', 'soft', 'faint', 'action', 'good', 'bad', 'warning'];
  const pairs = [
    ...Object.values(tileColors).map(({ text, fill }) => [text, fill]),
    ...[lightColors, darkColors].flatMap(colors => [
      [colors.onAction, colors.action],
      ...Object.values(ansiColors).map(color => [color, colors.terminal]),
      ...tones.flatMap(tone =>
        ['page', 'card', 'well'].map(ground => [colors[tone], colors[ground]]),
      ),
    ]),
  ];
  const weak = pairs.filter(pair => {
    const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05) < 4.5;
  });
  expect(weak).toEqual([]);
});
