const WALL_COLORS = ['#C9D8E4', '#E3D7C3', '#CFE0D2', '#DCD3E6', '#E6D2CC'];
const CLOTHING_COLORS = ['#27477F', '#2F6B5A', '#8A3B47', '#B9792F', '#4C4A73', '#35596B', '#6B4F3A'];
const SKIN_COLORS = ['#D9A57B', '#C68E62', '#E4B690'];

/** Draws a faceless portrait in front of a classroom wall. An even `index` wears a hijab. */
export function createPortraitSvg(index: number): string {
  const selectColor = (colors: string[]): string | undefined => colors[index % colors.length];
  const clothing = selectColor(CLOTHING_COLORS);
  const skin = selectColor(SKIN_COLORS);
  const head =
    index % 2 === 0
      ? `<path d="M48 30c-17 0-25 13-25 30 0 14 2 22-3 36 9 12 47 12 56 0-5-14-3-22-3-36 0-17-8-30-25-30z" fill="#F1E9DC"/>
         <ellipse cx="48" cy="60" rx="15" ry="19" fill="${skin}"/>`
      : `<rect x="41" y="72" width="14" height="22" rx="7" fill="${skin}"/>
         <ellipse cx="48" cy="58" rx="17" ry="21" fill="${skin}"/>
         <path d="M30 56c-3-18 8-24 18-24s21 6 18 24c-3-7-5-10-8-12-8 3-17 3-23 2-2 2-4 6-5 10z" fill="#26211F"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640" viewBox="0 0 96 128">
    <rect width="96" height="128" fill="${selectColor(WALL_COLORS)}"/>
    <rect x="${(index * 7) % 60}" y="10" width="38" height="44" rx="2" fill="#FFFFFF" opacity="0.55"/>
    <rect y="84" width="96" height="44" fill="#000000" opacity="0.08"/>
    <path d="M6 128c0-28 16-40 42-40s42 12 42 40z" fill="${clothing}"/>${head}
  </svg>`;
}
