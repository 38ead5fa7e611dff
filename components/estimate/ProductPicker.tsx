import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeProduct, productsMatching, type Offered } from '@/domain/catalog/offered';
import { CATEGORY_LABELS, type ProductCategory } from '@/domain/catalog/schemas';
import { moneyOrDash } from '@/domain/estimate/figures';
import { hasOwnCoverage, hasOwnPrice, linesWith, linesWithout } from '@/domain/estimate/lines';
import { MOST_ENTRIES, type Estimate } from '@/domain/estimate/schema';
import { showQuantity, showWorking, takeoffOf, type TakeoffLine } from '@/domain/estimate/takeoff';
import type { Problems } from '@/domain/reading';
import { editDraft } from '@/hooks/editDraft';
import { useOffered } from '@/hooks/useOffered';
import { IconButton } from '../common/Button';
import { useAttempted } from '../common/Form';
import type { GlyphName } from '../common/Glyph';
import { PickRow } from '../common/PickRow';
import { PickerProblem } from '../common/ProblemText';
import { Shortlist } from '../common/Shortlist';
import { Txt } from '../common/Txt';
import { CoatChoice } from './LineSheet';

export const CATEGORY_ICONS: Record<ProductCategory, GlyphName> = {
  scratch: 'brush-outline',
  overlay: 'layers-outline',
  sealer: 'water-outline',
  color: 'color-palette-outline',
  other: 'construct-outline',
};

function PickedLine({
  worked,
  estimate,
  onEdit,
}: {
  worked: TakeoffLine;
  estimate: Estimate;
  onEdit: () => void;
}): ReactElement {
  const { line } = worked;
  const changes = [
    ...(hasOwnPrice(line) ? [`Your price: ${moneyOrDash(worked.unitPrice)}`] : []),
    ...(hasOwnCoverage(line) ? ['Coverage changed for this job'] : []),
  ];
  return (
    <View className="gap-2 p-3">
      <CoatChoice line={line} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Txt look="amount">{`${showQuantity(worked)} · ${moneyOrDash(worked.cost)}`}</Txt>
          <Txt look="detail" ink="muted">
            {showWorking(worked, takeoffOf(estimate).area)}
          </Txt>
          {changes.length > 0 && (
            <Txt look="tag" ink="amber">
              {changes.join(' · ')}
            </Txt>
          )}
        </View>
        <IconButton label={`Edit ${line.product.name}`} icon="create-outline" kind="secondary" onPress={onEdit} />
      </View>
    </View>
  );
}

type Props = { category: ProductCategory; estimate: Estimate; problems: Problems; onEdit: (productId: string) => void };

export function ProductPicker({ category, estimate, problems, onEdit }: Props): ReactElement {
  const isAttempted = useAttempted();
  const offered = useOffered().filter((product) => product.category === category);
  const { lines } = estimate;
  const picked = new Map(takeoffOf(estimate).lines.map((worked) => [worked.line.product.id, worked]));
  // A product that has been retired or removed stays for as long as this estimate uses it.
  const kept = lines
    .map(({ product }) => product)
    .filter((product) => product.category === category && !offered.some(({ id }) => id === product.id));
  const [refusedId, setRefusedId] = useState<string>();
  const missing = isAttempted && problems[category];

  function toggle(product: Offered): void {
    const changed = picked.has(product.id) ? linesWithout(lines, product.id) : linesWith(lines, product);
    setRefusedId(changed.length > MOST_ENTRIES ? product.id : undefined);
    if (changed.length <= MOST_ENTRIES) editDraft({ lines: changed });
  }

  function draw(product: Offered): ReactElement {
    const worked = picked.get(product.id);
    const shown = worked?.line.product ?? product;
    const problem =
      refusedId === product.id ? `An estimate holds ${MOST_ENTRIES} products at most` : problems[`line:${product.id}`];
    return (
      <View key={product.id} className="gap-1.5">
        <PickRow
          icon={CATEGORY_ICONS[category]}
          name={shown.name}
          detail={`${describeProduct(shown)}${shown.custom ? ' · custom' : ''}`}
          isPicked={worked !== undefined}
          onToggle={() => toggle(product)}
        >
          {worked && <PickedLine worked={worked} estimate={estimate} onEdit={() => onEdit(product.id)} />}
        </PickRow>
        {problem && <PickerProblem name={`line:${product.id}`} problem={problem} />}
      </View>
    );
  }

  return (
    <View className="gap-2">
      {missing && <PickerProblem name={category} problem={missing} />}
      <Shortlist
        items={[...kept, ...offered]}
        searchLabel={`Search ${CATEGORY_LABELS[category].toLowerCase()}`}
        search={productsMatching}
        most={12}
        isKept={({ id }) => picked.has(id)}
        draw={draw}
      />
    </View>
  );
}
