import { createHash } from 'node:crypto';
import { PORTUGUESE_FUEL_NAMES, type AdDetail, type PriceComparison } from '@tabelou/contract';
import { escape } from 'html-escaper';
import { AD_PAGE_STYLE } from './ad-page-style';
import { formatVehicleTitle } from './vehicle-title';

const STYLE_HASH = createHash('sha256').update(AD_PAGE_STYLE).digest('base64');
export const AD_PAGE_CONTENT_SECURITY_POLICY = `default-src 'none'; img-src 'self'; style-src 'sha256-${STYLE_HASH}'; base-uri 'none'; frame-ancestors 'none'`;

function formatPrice(reais: number): string {
  return reais.toLocaleString('pt-BR', {
    style: 'currency',
    currency: 'BRL',
    trailingZeroDisplay: 'stripIfInteger',
  });
}

function formatMonth(month: string): string {
  return new Date(month).toLocaleDateString('pt-BR', {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

function formatDifference({ differencePercent }: PriceComparison): string {
  if (differencePercent === 0) return 'Na FIPE';
  return `${Math.abs(differencePercent)}% ${differencePercent < 0 ? 'abaixo' : 'acima'} da FIPE`;
}

function getBadge({ status, priceComparison }: AdDetail): { level: string; text: string } | null {
  if (status === 'sold') return { level: 'near', text: 'Vendido' };
  if (!priceComparison) return null;
  return { level: priceComparison.priceLevel, text: formatDifference(priceComparison) };
}

function describeReference(comparison: PriceComparison | null): string {
  if (!comparison) return 'Valor FIPE indisponível';
  return `Valor FIPE de ${formatMonth(comparison.referenceMonth)}: ${formatPrice(comparison.referenceValue)}`;
}

function renderDocument(
  openGraph: { title: string } & Record<string, string | number>,
  mainHtml: string,
  appPath: string,
): string {
  const tags = Object.entries({
    type: 'website',
    site_name: 'Tabelou',
    locale: 'pt_BR',
    ...openGraph,
  })
    .map(([name, content]) => `<meta property="og:${name}" content="${escape(String(content))}">`)
    .join('\n');
  return `<!doctype html>
<html lang="pt-BR">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(openGraph.title)} | Tabelou</title>
${tags}
<style>${AD_PAGE_STYLE}</style>
</head>
<body>
<header>Tabelou</header>
<main>${mainHtml}</main>
<footer><a href="tabelou://${escape(appPath)}">Abrir no Tabelou</a></footer>
</body>
</html>`;
}

/** The page behind a shared link. It is open to crawlers, so it omits the seller's phone. */
export function renderAdPage(ad: AdDetail): string {
  const title = formatVehicleTitle(ad);
  const price = formatPrice(ad.askingPrice);
  const badge = getBadge(ad);
  const mileage = ad.zeroKm ? '0 km' : `${ad.km.toLocaleString('pt-BR')} km`;
  const location = `${ad.city}, ${ad.state}`;
  const [cover] = ad.photos;
  const specs = Object.entries({
    Ano: String(ad.modelYear),
    Quilometragem: mileage,
    Combustível: ad.fuel && PORTUGUESE_FUEL_NAMES[ad.fuel],
    Cor: ad.colour,
    Cidade: location,
    Anunciante: ad.seller.storeName || ad.seller.displayName,
  }).map(([label, value]) =>
    value ? `<div><dt>${label}</dt><dd>${escape(value)}</dd></div>` : '',
  );
  const isOutlier = ad.status === 'active' && ad.priceComparison?.isPriceOutlier;

  const openGraph = {
    title: `${title} por ${price}`,
    description: [badge?.text, mileage, location].filter(Boolean).join(' · '),
    url: ad.shareUrl,
    ...(cover && { image: cover.url, 'image:width': cover.width, 'image:height': cover.height }),
  };
  const mainHtml = `
${cover ? `<img src="${escape(cover.url)}" alt="${escape(title)}">` : ''}
<article>
<div><h1>${escape(title)}</h1><p class="muted">${escape(ad.version ?? '')}</p></div>
<div>
<p class="price"><strong>${price}</strong> ${badge ? `<span class="badge ${badge.level}">${badge.text}</span>` : ''}</p>
<p class="muted">${describeReference(ad.priceComparison)}</p>
</div>
${isOutlier ? '<p class="warning above">Preço muito abaixo da FIPE. Confirme o valor total e não pague nada antes de ver o veículo.</p>' : ''}
<dl>${specs.join('')}</dl>
<p class="description">${escape(ad.description)}</p>
</article>`;
  return renderDocument(openGraph, mainHtml, `ad/${ad.id}`);
}

export function renderMissingAdPage(): string {
  const title = 'Anúncio indisponível';
  const message = 'Este anúncio saiu do ar ou o link está incompleto. Veja outros veículos no app.';
  return renderDocument({ title }, `<article><h1>${title}</h1><p>${message}</p></article>`, '');
}
