import { canvasCodec } from './canvasCodec';

function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawTable(color, lineColor) {
  const planks = repeatShape(6, (index) => `<rect y="${index * 52 + 20}" width="400" height="2" fill="${lineColor}"/>`);
  return `<rect width="400" height="300" fill="${color}"/>${planks}`;
}

// SVG bodies in a 400 × 300 view box, keyed by photo id.
const DRAWINGS = {
  ramen: `${drawTable('#B98550', '#A47343')}
    <circle cx="206" cy="158" r="132" fill="#0003"/><circle cx="200" cy="150" r="130" fill="#8F1F24"/>
    <circle cx="200" cy="150" r="118" fill="#F6EEDF"/><circle cx="200" cy="150" r="106" fill="#D9963F"/>
    <rect x="218" y="44" width="58" height="70" rx="3" fill="#203326" transform="rotate(24 247 79)"/>
    ${repeatShape(9, (index) => `<path d="M122 ${118 + index * 9}q20-14 38 0t38 0t38 0t38 0" fill="none" stroke="#F7D877" stroke-width="5" stroke-linecap="round"/>`)}
    ${repeatShape(2, (index) => `<circle cx="${150 + index * 30}" cy="${106 - index * 14}" r="31" fill="#E8BBA0" stroke="#96522E" stroke-width="5"/>`)}
    <ellipse cx="246" cy="192" rx="31" ry="24" fill="#FFF9EC"/><circle cx="246" cy="192" r="15" fill="#F08A1C"/>
    ${repeatShape(11, (index) => `<circle cx="${160 + ((index * 17) % 46)}" cy="${172 + ((index * 29) % 48)}" r="5" fill="#D9EDB5" stroke="#4D9A3F" stroke-width="3"/>`)}
    <path d="M348 30l14 246M366 30l10 246" stroke="#3B2416" stroke-width="6" stroke-linecap="round"/>`,
  coffee: `${drawTable('#5E8C8F', '#558184')}
    <circle cx="206" cy="158" r="128" fill="#0002"/><circle cx="200" cy="150" r="126" fill="#F4F1EA"/>
    <rect x="270" y="136" width="78" height="30" rx="15" fill="#FFF" stroke="#DDD8CC" stroke-width="2"/>
    <circle cx="200" cy="150" r="94" fill="#FFF" stroke="#DDD8CC" stroke-width="2"/>
    <circle cx="200" cy="150" r="80" fill="#B9773B" stroke="#8A5022" stroke-width="6"/>
    <path d="M200 204c-70-44-58-96-22-96 12 0 19 7 22 15 3-8 10-15 22-15 36 0 48 52-22 96z" fill="#FBF0DC"/>`,
  curry: `${drawTable('#3F5573', '#384C67')}
    <ellipse cx="205" cy="158" rx="160" ry="120" fill="#0003"/><ellipse cx="200" cy="150" rx="160" ry="120" fill="#FAF7F0"/>
    <ellipse cx="200" cy="150" rx="132" ry="96" fill="#96531B"/>
    <path d="M200 54a132 96 0 0 0 0 192c-30-40 24-62 0-96s20-60 0-96z" fill="#FFFDF6" stroke="#EDE6D6" stroke-width="3"/>
    ${repeatShape(7, (index) => `<rect x="${218 + ((index * 37) % 74)}" y="${84 + index * 18}" width="22" height="19" rx="6" fill="${['#EE8A2B', '#E8C36A', '#5E2F12'][index % 3]}"/>`)}
    ${repeatShape(6, (index) => `<rect x="${104 + ((index * 11) % 26)}" y="${158 + index * 5}" width="18" height="8" rx="3" fill="#C92F35"/>`)}`,
  storefront: `<rect width="400" height="300" fill="#4A3222"/><rect x="40" y="70" width="320" height="230" fill="#F5D48A"/>
    ${repeatShape(11, (index) => `<rect x="${38 + index * 32}" y="70" width="4" height="230" fill="#6B4A30"/>`)}
    <rect width="400" height="46" fill="#2A2B33"/><rect x="24" y="58" width="352" height="8" rx="4" fill="#C79A5B"/>
    ${repeatShape(3, (index) => `<rect x="${62 + index * 93}" y="62" width="90" height="132" fill="#24407A"/>`)}
    <circle cx="200" cy="126" r="34" fill="none" stroke="#FFF" stroke-width="6"/>
    <path d="M180 120h40a20 20 0 0 1-40 0z" fill="#FFF"/>
    <ellipse cx="338" cy="218" rx="30" ry="42" fill="#D63A2F"/><path d="M324 177h28M324 259h28" stroke="#222" stroke-width="9"/>`,
};

/** Resolves to the JPEG bytes of the drawing `name`, `width` pixels wide. */
export async function renderSampleImage(name, width) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="1600" height="1200">${DRAWINGS[name]}</svg>`;
  const pixels = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await pixels.decode();
  return canvasCodec.encode({ width, height: width * 0.75, pixels }, 0.8);
}
