export const signIn = {
  title: 'Entrar',
  headline: 'Compre e venda sabendo o valor da FIPE',
  google: 'Continuar com o Google',
  benefits: {
    favorites: 'Salve os anúncios de que gostar',
    selling: 'Anuncie até 3 veículos de graça',
    pricing: 'Defina seu preço pela tabela FIPE',
  },
  failed: 'Não foi possível entrar. Confira sua conexão e tente de novo.',
};

export const profile = {
  onboardingTitle: 'Boas-vindas',
  onboardingSubtitle: 'Conte um pouco sobre você',
  role: 'Eu quero',
  roles: { buyer: 'Comprar', seller: 'Vender' },
  phoneHint: 'Aparece nos seus anúncios, para WhatsApp e ligações.',
  phonePlaceholder: '(11) 91234-5678',
  guestTitle: 'Entre para salvar anúncios e vender',
  edit: 'Editar perfil',
  becomeSeller: 'Começar a vender',
  becomeSellerHint: 'Anuncie até 3 veículos de graça',
  signOut: 'Sair',
  signOutMessage: 'Seus dados serão removidos deste aparelho.',
  signOutUnsent:
    'Há rascunhos que ainda não foram enviados. Ao sair, eles são apagados deste aparelho.',
  deleteData: 'Excluir meus dados',
  deleteWord: 'EXCLUIR',
  deletePrompt: 'Digite {{word}} para confirmar',
  deleteMessage:
    'Isto exclui agora sua conta, veículos, fotos, favoritos e alertas. Não dá para desfazer, e uma assinatura na loja de apps não é cancelada.',
  deleted: 'Seus dados foram excluídos',
};

export const plans = {
  title: 'Planos',
  current: 'Seu plano',
  names: { free: 'Plano grátis', monthly: 'Plano mensal', annual: 'Plano anual' },
  adLimit: 'Até {{limit}} anúncios ativos',
  validUntil: 'Válido até {{date}}',
  limitPrompt:
    'O plano grátis tem até 3 anúncios ativos e não inclui as ferramentas de loja. Escolha um plano para ir além.',
  included: 'Os dois planos pagos incluem',
  features: {
    bulk: 'Cadastro em lote e importação do seu site',
    reports: 'Painel, relatórios de lucro e PDF',
    alerts: 'Alertas de estoque parado e de oportunidades',
  },
  periods: { monthly: 'Cobrado todo mês', annual: 'Cobrado uma vez por ano' },
  buy: { monthly: 'Assinar plano mensal', annual: 'Assinar plano anual' },
  restore: 'Restaurar compra',
  manage: 'Gerenciar assinatura',
  activated: 'Seu plano está ativo',
  nothingToRestore: 'Não há compra para restaurar',
  failed: 'A compra não foi concluída. Tente de novo.',
  askSupport: 'Pedir um plano',
  supportHint: 'Nossa equipe ativa os planos. O código da sua conta é {{id}}.',
};
