import { expect, it } from 'vitest';

import { wrapBareLatex } from '../reading/cleaning/bareLatex';

const tex = String.raw;

it.each([
  [tex`Find \frac{a + b}{2} - 1 = x, then stop.`, tex`Find $\frac{a + b}{2} - 1 = x$, then stop.`],
  [
    tex`\vec{P} ও \vec Q এর কোণ 60\degree হলে?`,
    tex`$\vec{P}$ ও $\vec Q$ এর কোণ $60^{\circ}$ হলে?`.normalize(),
  ],
  [tex`3 \times 10^-12 m s^{-1}`, tex`$3 \times 10^{-12}$ m $s^{-1}$`],
  [tex`\frac{1}{4} \times 100% of it`, tex`$\frac{1}{4} \times 100\%$ of it`],
  [tex`Is \frac{sinx}{x} even?`, tex`Is $\frac{\sin x}{x}$ even?`],
  [tex`An \alpha-particle and H_{2}O-এর`, tex`An $\alpha$-particle and $H_{2}O$-এর`],
  [
    tex`\begin{bmatrix} 1 & 2 \\ 3 & 4 \end{bmatrix} is ___`,
    tex`$\begin{bmatrix} 1 & 2 \\ 3 & 4 \end{bmatrix}$ is ___`,
  ],
  [tex`\left ( 1, \pi \right ) or \(x\) or $y$`, tex`$\left ( 1, \pi \right )$ or $x$ or $y$`],
  [tex`\int \left | x \right | = ?`, tex`$\int \left | x \right | =$ ?`],
])('wraps %s', (bare, wrapped) => expect(wrapBareLatex(bare)).toBe(wrapped));

it.each([tex`\frac{1}{2 of it`, tex`\left ( x`, tex`v_max = \pi`, tex`$\pi costs`])(
  'leaves %s to the editor',
  (bare) => expect(wrapBareLatex(bare)).toBeUndefined(),
);
