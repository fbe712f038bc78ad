import type { CalendarDate } from '../../src/domain/dates/calendar-date';
import type { RecordInput } from '../../src/domain/records/edit';
import type { Pipe } from '../../src/domain/records/schemas';
import type { Random } from './random';

type PipeTemplate = Pick<RecordInput<Pipe>, 'maker' | 'shape' | 'material' | 'provenance' | 'story'>;

const TEMPLATES: PipeTemplate[] = [
  {
    maker: 'Castello',
    shape: 'Dublin',
    material: 'briar',
    provenance: 'show',
    story: 'From the last table at the show, ten minutes before closing.',
  },
  {
    maker: 'Stanwell',
    shape: 'Billiard',
    material: 'briar',
    provenance: 'estate',
    story: 'Found in a box of drafting tools at a house sale.',
  },
  {
    maker: 'Altinay',
    shape: 'Bulldog',
    material: 'meerschaum',
    provenance: 'trade',
    story: 'Swapped for a fountain pen that I never used.',
  },
  {
    maker: 'Peterson',
    shape: 'Bent',
    material: 'briar',
    provenance: 'gift',
    story: 'Handed down. The band still has its old dent.',
  },
  {
    maker: 'Missouri Meerschaum',
    shape: 'Poker',
    material: 'cob',
    provenance: 'new',
    story: 'From a hardware store on the way north.',
  },
  {
    maker: 'Savinelli',
    shape: 'Apple',
    material: 'briar',
    provenance: 'new',
    story: 'Chosen for the grain on its left side.',
  },
];

export function createSamplePipe(random: Random, index: number, acquiredAt: CalendarDate): RecordInput<Pipe> {
  const template = TEMPLATES[index % TEMPLATES.length] as PipeTemplate;
  const wasBought = template.provenance !== 'gift' && template.provenance !== 'trade';
  const dollars = template.material === 'cob' ? 9 : random.pickInteger(12, 70) * 5;
  return {
    ...template,
    name: index < TEMPLATES.length ? '' : `${template.shape} ${index + 100}`,
    story: `${template.story} (Sample)`,
    photoId: null,
    acquiredAt,
    price: wasBought ? { minorUnits: dollars * 100, currency: 'USD' } : null,
    disposal: null,
  };
}
