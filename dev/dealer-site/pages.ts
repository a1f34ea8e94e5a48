import { PORTUGUESE_FUEL_NAMES } from '@tabelou/contract';
import { FEATURED_STOCK, FULL_STOCK, type StockVehicle } from './stock';

export const PHOTO_VIEWS = ['side', 'front', 'opposite_side'] as const;

const STORE_NAME = 'Avenida Seminovos';
const PAGE_SIZE = 12;
const STYLES = `
  body { margin: 0; font-family: system-ui, sans-serif; color: #1c2430; background: #f3f4f6 }
  header, footer { padding: 20px; color: white; background: #14305a }
  main { max-width: 1080px; margin: auto; padding: 20px }
  section { display: grid; gap: 16px; grid-template-columns: repeat(auto-fill, minmax(260px, 1fr)) }
  article { padding: 12px; background: white }
  img { width: 100% }
  a { color: inherit }
  nav a { display: inline-block; padding: 12px }`;

function formatNumber(value: number): string {
  return value.toLocaleString('pt-BR');
}

function getTitle({ version }: StockVehicle): string {
  return `${version.brand} ${version.versionName}`;
}

function renderLayout(heading: string, content: string): string {
  return `<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${heading} | ${STORE_NAME}</title>
        <style>${STYLES}</style>
      </head>
      <body>
        <header><a href="/">${STORE_NAME}</a></header>
        <main><h1>${heading}</h1>${content}</main>
        <footer>Loja fictícia, com veículos e preços de exemplo.</footer>
      </body>
    </html>`;
}

function renderPrice({ id, price }: StockVehicle): string {
  const formerPrice = id % 4 === 0 ? `<del>R$ ${formatNumber(price + 3000)}</del>` : '';
  return `<p>${formerPrice} <strong>R$ ${formatNumber(price)}</strong></p>
    <p>ou 48x de R$ ${formatNumber(Math.round(price / 32))}</p>`;
}

function renderCards(stock: StockVehicle[]): string {
  const cards = stock.map(
    (vehicle) => `<article>
      <img src="/fotos/${vehicle.id}/1.jpg" alt="">
      <h2><a href="/veiculo/${vehicle.id}">${getTitle(vehicle)}</a></h2>
      <p>${vehicle.modelYear - 1}/${vehicle.modelYear} · ${formatNumber(vehicle.km)} km</p>
      ${renderPrice(vehicle)}
    </article>`,
  );
  return `<section>${cards.join('')}</section>`;
}

export function renderHomePage(stock = FEATURED_STOCK): string {
  return renderLayout('Ofertas da semana', renderCards(stock));
}

export function renderStockPage(pageNumber: number): string {
  const stock = FULL_STOCK.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE);
  const pageLinks = Array.from(
    { length: Math.ceil(FULL_STOCK.length / PAGE_SIZE) },
    (_, index) => `<a href="?pagina=${index + 1}">${index + 1}</a>`,
  );
  return renderLayout('Estoque completo', `${renderCards(stock)}<nav>${pageLinks.join('')}</nav>`);
}

export function renderDetailPage(vehicle: StockVehicle): string {
  const photos = PHOTO_VIEWS.map(
    (_, index) => `<img src="/fotos/${vehicle.id}/${index + 1}.jpg" alt="Foto ${index + 1}">`,
  );
  return renderLayout(
    getTitle(vehicle),
    `<section>${photos.join('')}</section>
    ${renderPrice(vehicle)}
    <dl>
      <dt>Ano</dt><dd>${vehicle.modelYear - 1}/${vehicle.modelYear}</dd>
      <dt>Quilometragem</dt><dd>${formatNumber(vehicle.km)}</dd>
      <dt>Combustível</dt><dd>${PORTUGUESE_FUEL_NAMES[vehicle.version.fuel]}</dd>
      <dt>Cor</dt><dd>${vehicle.colour}</dd>
    </dl>`,
  );
}
