export const common = {
  appName: 'Tabelou',
  inReais: '{{label}} (R$)',
  clearField: 'Limpar {{label}}',
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  save: 'Salvar',
  saved: 'Salvo',
  stillSaving: 'Ainda salvando. Só um instante.',
  continue: 'Continuar',
  apply: 'Aplicar',
  choose: 'Escolher',
  any: 'Qualquer',
  search: 'Buscar',
  clearText: 'Limpar texto',
  retry: 'Tentar de novo',
  loading: 'Carregando',
  nothingFound: 'Nada encontrado',
  typeToSearch: 'Digite para buscar',
  optional: 'Opcional',
  datePlaceholder: 'dd/mm/aaaa',
  offline: 'Sem conexão',
  loadFailed: 'Não foi possível carregar',
  offlineBanner: 'Sem conexão. Mostrando resultados salvos.',
  staleBanner: 'Falha ao atualizar. Mostrando resultados salvos.',
  openSettings: 'Abrir ajustes',
  selectAll: 'Marcar todos',
  selectNone: 'Desmarcar todos',
  discardTitle: 'Descartar alterações?',
  discardMessage: 'O que você preencheu ainda não foi salvo.',
  discard: 'Descartar',
  pageNotFound: 'Esta página não existe',
  goToSearch: 'Buscar veículos',
};

export const tabs = {
  search: 'Buscar',
  favorites: 'Favoritos',
  inventory: 'Meu estoque',
  dashboard: 'Painel',
  profile: 'Perfil',
};

export const vehicleTypes = { car: 'Carro', motorcycle: 'Moto', truck: 'Caminhão' };

export { PORTUGUESE_FUEL_NAMES as fuels } from '@tabelou/contract';

export const statuses = {
  draft: 'Rascunho',
  active: 'Ativo',
  sold: 'Vendido',
  archived: 'Arquivado',
  removed: 'Removido',
};

export const fields = {
  type: 'Tipo',
  brand: 'Marca',
  model: 'Modelo',
  version: 'Versão',
  fipeCode: 'Versão FIPE',
  modelYear: 'Ano modelo',
  km: 'Km',
  colour: 'Cor',
  fuel: 'Combustível',
  plate: 'Placa',
  askingPrice: 'Preço anunciado',
  purchaseCost: 'Custo de compra',
  extraCosts: 'Custos extras',
  acquiredAt: 'Data de entrada',
  description: 'Descrição',
  cityId: 'Cidade',
  photos: 'Fotos',
  salePrice: 'Preço de venda',
  soldAt: 'Data da venda',
  displayName: 'Seu nome',
  storeName: 'Nome da loja',
  storeWebsite: 'Site da loja',
  contactPhone: 'Telefone de contato',
  url: 'Endereço do site',
};

export const fieldErrors = {
  required: 'Campo obrigatório',
  invalid: 'Confira este valor',
  ambiguous: 'Pode ser lido de dois jeitos; escreva o número completo',
  too_small: 'Muito baixo',
  too_big: 'Muito alto',
  too_long: 'Muito longo',
  future_date: 'Não pode ser no futuro',
  before_acquisition: 'Não pode ser antes da entrada',
  not_zero_km: 'Não combina com um veículo 0 km',
  catalogue_mismatch: 'Não bate com a versão FIPE',
};

export const fieldLimits = {
  too_small: 'Mínimo: {{limit}}',
  too_big: 'Máximo: {{limit}}',
  too_long: 'Até {{limit}} caracteres',
};

export const errors = {
  network_error: 'Não foi possível conectar com segurança. Confira sua internet e tente de novo.',
  validation_failed: 'Alguns valores não foram aceitos. Confira e tente de novo.',
  invalid_image: 'Não foi possível ler uma foto. Remova-a e escolha outra.',
  invalid_receipt: 'Não foi possível confirmar a compra. Tente Restaurar compra.',
  unauthenticated: 'Entre para continuar.',
  plan_required: 'É preciso ter um plano pago.',
  not_found: 'Isto não está mais disponível.',
  reference_unavailable: 'Valor FIPE indisponível',
  active_ad_limit_reached: 'Você chegou ao limite de 300 anúncios ativos. Arquive um antes.',
  photo_limit_reached: 'Um veículo aceita até 20 fotos.',
  limit_reached: 'Você chegou ao limite. Remova alguns itens ou tente mais tarde.',
  invalid_status_change: 'A situação do veículo não permite isso.',
  conflict: 'Houve uma alteração nesse meio-tempo. Abra de novo e repita.',
  payload_too_large: 'O arquivo é grande demais.',
  unsupported_media_type: 'Este tipo de arquivo não é aceito.',
  rate_limited: 'Muitas tentativas. Espere um minuto e tente de novo.',
  internal_error: 'Algo deu errado. Tente de novo.',
  service_unavailable: 'O Tabelou está fora do ar. Tente de novo em instantes.',
};
