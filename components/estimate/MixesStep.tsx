import { useState, type ReactElement } from 'react';
import { offeredOf } from '@/domain/catalog/offered';
import type { ProductCategory } from '@/domain/catalog/schemas';
import { lastJobLike } from '@/domain/estimate/archive';
import { linesWith, reuseLines } from '@/domain/estimate/lines';
import { MOST_ENTRIES } from '@/domain/estimate/schema';
import { isReadOnly } from '@/domain/estimate/status';
import { stepProblems } from '@/domain/estimate/steps';
import { showCount } from '@/domain/units';
import { editDraft } from '@/hooks/editDraft';
import { openDraft, useDraft } from '@/hooks/useDraft';
import { useCatalogNote, useOffered } from '@/hooks/useOffered';
import { estimates } from '@/stores/records';
import { Button } from '../common/Button';
import { GroupLabel } from '../common/Card';
import { FoldCard } from '../common/FoldCard';
import { useForm } from '../common/Form';
import { Notice } from '../common/Notice';
import { LinkCard } from '../common/Row';
import { PlaceholderCards } from '../common/Vacant';
import { CustomProductSheet } from './CustomProductSheet';
import { LineSheet } from './LineSheet';
import { PriceMoves } from './PriceMoves';
import { CATEGORY_ICONS, ProductPicker } from './ProductPicker';
import { StepPage } from './StepPage';

const EXTRAS = [
  ['sealer', 'Sealer'],
  ['color', 'Color'],
  ['other', 'Other products'],
] as const;

function ReuseOffer(): ReactElement | null {
  const offered = useOffered();
  const isBare = useDraft((estimate) => estimate.lines.length === 0);
  const [last] = useState(() => lastJobLike(openDraft(), estimates.all()));
  const [gone, setGone] = useState<string[]>([]);
  if (gone.length > 0) return <Notice tone="amber" title="No longer offered, so left out" detail={gone.join(', ')} />;
  if (!isBare || !last) return null;
  const reuse = (): void => {
    const reused = reuseLines(last.lines, offered);
    editDraft({ lines: reused.lines });
    setGone(reused.gone);
  };
  return (
    <LinkCard
      icon="repeat-outline"
      title="Use last job’s materials"
      detail={`${last.jobNumber}: ${showCount(last.lines.length, 'product')}, at today’s list prices`}
      onPress={reuse}
    />
  );
}

export function MixesStep(): ReactElement {
  const handle = useForm();
  const estimate = useDraft((whole) => whole);
  const note = useCatalogNote();
  const [editing, setEditing] = useState<string>();
  const [adding, setAdding] = useState<ProductCategory>();
  const problems = stepProblems('mixes', estimate, []);
  const picker = (category: ProductCategory): ReactElement => (
    <ProductPicker category={category} estimate={estimate} problems={problems} onEdit={setEditing} />
  );
  const isFull = estimate.lines.length >= MOST_ENTRIES;

  return (
    <StepPage step="mixes" handle={handle} showsCost>
      {note ? (
        <Notice tone={note.isWarning ? 'amber' : 'plain'} title={note.title} detail={note.detail} />
      ) : (
        <PlaceholderCards />
      )}
      <PriceMoves />
      <ReuseOffer />
      {estimate.jobType === 'vertical' && (
        <>
          <GroupLabel>Scratch coat</GroupLabel>
          {picker('scratch')}
        </>
      )}
      <GroupLabel>Overlay mixes</GroupLabel>
      {picker('overlay')}
      <Button
        label="Add custom product"
        kind="outline"
        icon="add"
        disabled={isFull || isReadOnly(estimate)}
        onPress={() => setAdding(problems.scratch ? 'scratch' : 'overlay')}
      />
      <GroupLabel>Everything else the job uses</GroupLabel>
      {EXTRAS.map(([category, title]) => {
        const names = estimate.lines.flatMap(({ product }) => (product.category === category ? product.name : []));
        return (
          <FoldCard
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={title}
            detail={names.join(', ') || 'None added'}
            opensWhen={names.length > 0}
          >
            {picker(category)}
          </FoldCard>
        );
      })}
      {editing && <LineSheet productId={editing} onClose={() => setEditing(undefined)} />}
      {adding && (
        <CustomProductSheet
          category={adding}
          withScratch={estimate.jobType === 'vertical'}
          onSaved={(product) => editDraft({ lines: linesWith(openDraft().lines, offeredOf(product)) })}
          onClose={() => setAdding(undefined)}
        />
      )}
    </StepPage>
  );
}
