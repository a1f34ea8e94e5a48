export const search = {
  tagline: 'Todo preço comparado com a FIPE',
  placeholder: 'Marca, modelo ou versão',
  types: { all: 'Todos', car: 'Carros', motorcycle: 'Motos', truck: 'Caminhões' },
  sortTitle: 'Ordenar por',
  sorts: { newest: 'Mais recentes', price_difference: 'Melhor negócio', price: 'Menor preço' },
  belowFipeOnly: 'Só abaixo da FIPE',
  empty: 'Nenhum veículo com esses filtros',
  noAds: 'Ainda não há anúncios',
  noAdsHint: 'Anuncie o primeiro veículo pelo Perfil.',
  clearFilters: 'Limpar filtros',
};

export const filters = {
  title: 'Filtros',
  yearMin: 'Ano de',
  yearMax: 'Ano até',
  priceMin: 'Preço de (R$)',
  priceMax: 'Preço até (R$)',
  kmMax: 'Km máximo',
  state: 'Estado',
  radius: 'Raio ao redor da cidade',
  show: 'Ver resultados',
  radiusNeedsCity: 'Escolha uma cidade para buscar ao redor dela.',
  radiusNeedsLocation: 'O raio está desativado porque o acesso à localização foi negado.',
};

export const location = {
  cityPlaceholder: 'Digite o nome da cidade',
  use: 'Usar minha localização',
  denied: 'O acesso à localização foi negado. Escolha a cidade pelo nome.',
  failed: 'Não encontramos sua cidade. Escolha pelo nome.',
};

export const fipe = {
  below: '{{percent}}% abaixo da FIPE',
  above: '{{percent}}% acima da FIPE',
  equal: 'Na FIPE',
  unavailable: 'Valor FIPE indisponível',
  unavailableHint:
    'Não há valor FIPE para esta versão e ano, e nunca comparamos com um veículo parecido.',
  badgeDescription: '{{badge}}. Valor FIPE {{value}}, {{month}}',
  value: 'FIPE {{value}}',
  outdatedValue: 'FIPE {{value}} ({{month}})',
  title: 'Preço comparado à FIPE',
  referenceValue: 'Valor FIPE',
  difference: 'Diferença',
  gauge: { below: 'abaixo da FIPE', above: 'acima da FIPE', equal: 'na FIPE' },
  comparedWith: 'Comparado com',
  code: 'Código FIPE',
  month: 'Mês de referência',
  zeroKm: '0 km',
  history: 'Histórico do valor FIPE',
  average:
    'A FIPE é uma média nacional. Conservação, km, opcionais e região mudam o preço de um veículo.',
  outdated: 'O valor FIPE mais recente que temos para este veículo é de {{month}}.',
  outlier:
    'Um preço tão abaixo da FIPE pode ser valor de entrada, erro de digitação ou golpe. Não pague nada antes de ver o veículo e os documentos.',
};

export const ad = {
  title: 'Anúncio',
  gone: 'Este anúncio não está mais disponível',
  share: 'Compartilhar',
  contact: 'Falar com o vendedor',
  whatsApp: 'WhatsApp',
  call: 'Ligar',
  contactMessage: 'Olá! Vi seu anúncio no Tabelou: {{title}}. Ainda está disponível? {{url}}',
  noPhone: 'O vendedor não informou um telefone.',
  edit: 'Editar anúncio',
  photo: 'Foto {{position}} de {{total}}',
  previousPhoto: 'Foto anterior',
  nextPhoto: 'Próxima foto',
  seller: 'Vendedor',
  privateSeller: 'Particular',
  store: 'Loja',
  website: 'Visitar site',
  publishedAt: 'Anunciado em {{date}}',
  map: 'Mapa de {{city}}',
};

export const favorites = {
  add: 'Salvar nos favoritos',
  remove: 'Remover dos favoritos',
  empty: 'Toque no coração de um anúncio para salvá-lo',
  guestHint: 'Entre para ter seus favoritos em qualquer aparelho.',
  removedAd: 'Anúncio removido',
};
