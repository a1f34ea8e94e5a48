import type { VehicleType } from '@tabelou/contract';
import type { AdSpec } from './ad-specs';
import type { Random } from './random';

const HISTORIES = [
  'Único dono, com todas as revisões feitas na concessionária.',
  'Segundo dono, manutenção em dia e notas de todos os serviços.',
  'Laudo cautelar aprovado, sem leilão e sem sinistro.',
  'Ótimo estado de conservação, com manual e chave reserva.',
  'Revisão feita no mês passado: óleo, filtros e pastilhas de freio.',
];
const ZERO_KM_HISTORY = 'Zero km a pronta entrega, com garantia de fábrica.';

const EQUIPMENT: Record<VehicleType, string[]> = {
  car: [
    'Completo: ar-condicionado, direção elétrica, vidros e travas elétricos.',
    'Central multimídia com Android Auto e CarPlay, câmera de ré e sensor de estacionamento.',
    'Quatro pneus novos, bateria trocada este ano e película nos vidros.',
    'Interior impecável, de não fumante. Sempre dormiu em garagem coberta.',
    'Rodas de liga leve, faróis de neblina e volante multifuncional.',
  ],
  motorcycle: [
    'Pneus novos e transmissão revisada. Nunca caiu.',
    'Muito econômica, usada só para ir ao trabalho.',
    'Partida elétrica, freio a disco e painel digital. Vai com alarme.',
  ],
  truck: [
    'Baú de alumínio sem infiltração, com assoalho novo. Pronto para trabalhar.',
    'Cabine com ar-condicionado, tacógrafo aferido e seis pneus em bom estado.',
    'Rodou só em entrega urbana, com carga seca. Embreagem e freios revisados.',
  ],
};

const PAPERWORK = [
  'IPVA pago e documentação em dia.',
  'Sem multas nem débitos, é só transferir.',
  'Licenciamento em dia.',
];
const STORE_CLOSINGS = [
  'Aceitamos seu usado na troca e financiamos em até 60 vezes.',
  'Garantia de 90 dias para motor e câmbio. Agende uma visita.',
  'Chame no WhatsApp e faça sua simulação sem compromisso.',
];
const PRIVATE_CLOSINGS = [
  'Vendo por motivo de mudança. Não aceito troca.',
  'Pode trazer seu mecânico de confiança.',
  'Aceito proposta à vista. Respondo mais rápido pelo WhatsApp.',
];

export function buildDescription(spec: AdSpec, isStore: boolean, random: Random): string {
  const history = spec.zeroKm ? ZERO_KM_HISTORY : random.pickItem(HISTORIES);
  const equipment = spec.zeroKm ? '' : ` ${random.pickItem(EQUIPMENT[spec.version.type])}`;
  const closing = random.pickItem(isStore ? STORE_CLOSINGS : PRIVATE_CLOSINGS);
  return `${history}${equipment}\n\n${random.pickItem(PAPERWORK)} ${closing}`;
}
