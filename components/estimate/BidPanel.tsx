import Svg, { Circle } from 'react-native-svg';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/tokens';
import {
  BID_FIELDS,
  figuresOf,
  moneyOrDash,
  perSquareFoot,
  percentOrDash,
  type Figures,
} from '@/domain/estimate/figures';
import { showArea } from '@/domain/units';
import { editDraft } from '@/hooks/editDraft';
import { useDraft } from '@/hooks/useDraft';
import { Card } from '../common/Card';
import { Segments } from '../common/Choices';
import { Txt } from '../common/Txt';
import { DraftField } from './DraftField';
import { CostStrip, LiveFigure } from './LiveFigure';

const BID_MODES = [
  { value: 'perSqFt', label: 'Per sq ft' },
  { value: 'flat', label: 'Flat fee' },
] as const;
const BAND_WORDS = { red: 'Loss', amber: 'Thin margin', green: 'Good margin' };
const RADIUS = 43;
const AROUND = 2 * Math.PI * RADIUS;
const SPLIT = [
  ['material', 'Material', 'bg-navy'],
  ['labor', 'Labor', 'bg-edge'],
  ['profit', 'Profit', 'bg-green'],
] as const;

function MarginRing(): ReactElement {
  const margin = useDraft((estimate) => figuresOf(estimate).margin?.toNumber() ?? 0);
  const band = useDraft((estimate) => figuresOf(estimate).band);
  const arc = (Math.min(Math.abs(margin), 100) / 100) * AROUND;
  return (
    <View className="items-center gap-1">
      <View className="h-24 w-24 items-center justify-center web:[contain:size_layout]">
        <View className="absolute inset-0" aria-hidden>
          <Svg width={96} height={96}>
            <Circle cx={48} cy={48} r={RADIUS} fill="none" stroke={palette.rule} strokeWidth={8} />
            {band && (
              <Circle
                cx={48}
                cy={48}
                r={RADIUS}
                fill="none"
                stroke={palette[band]}
                strokeWidth={8}
                strokeLinecap="round"
                strokeDasharray={`${arc} ${AROUND}`}
                transform="rotate(-90 48 48)"
              />
            )}
          </Svg>
        </View>
        <LiveFigure
          testID="figure-margin"
          look={Math.abs(margin) < 100 ? 'amount' : 'tag'}
          ink={band}
          show={(figures) => percentOrDash(figures.margin)}
        />
      </View>
      <Txt look="tag" ink={band ?? 'muted'}>
        {band ? BAND_WORDS[band] : 'Margin'}
      </Txt>
    </View>
  );
}

function SplitPart({ name, fill }: { name: (typeof SPLIT)[number][0]; fill: string }): ReactElement {
  const amount = useDraft((estimate) => figuresOf(estimate)[name]?.toNumber() ?? 0);
  return <View className={fill} style={{ flexGrow: Math.max(amount, 0) }} />;
}

/** Set smaller from five digits on, so that the ring keeps its place beside it on a narrow phone. */
function BidFigure(): ReactElement {
  const isLong = useDraft((estimate) => figuresOf(estimate).bid?.gte(10_000));
  return (
    <LiveFigure
      testID="figure-bid"
      look={isLong ? 'figure' : 'hero'}
      ink="card"
      className="leading-[2.25rem]"
      show={({ bid }) => moneyOrDash(bid)}
    />
  );
}

function ProfitLine(): ReactElement {
  const isLoss = useDraft((estimate) => figuresOf(estimate).profit?.lt(0));
  return (
    <View className="flex-row flex-wrap items-center justify-between px-1">
      <Txt look="caps" ink={isLoss ? 'red' : 'slate'}>
        {isLoss ? 'Loss' : 'Profit'}
      </Txt>
      <LiveFigure
        testID="figure-profit"
        look="figure"
        ink={isLoss ? 'red' : 'title'}
        show={({ profit }) => moneyOrDash(profit)}
      />
    </View>
  );
}

export function BidPanel(): ReactElement {
  const mode = useDraft((estimate) => estimate.bidMode);
  const isFlat = mode === 'flat';
  const equivalent = ({ bid, area }: Figures): string =>
    isFlat ? `${moneyOrDash(perSquareFoot(bid, area))} per sq ft` : `in all, for ${area ? showArea(area) : '—'}`;
  return (
    <Card>
      <Segments label="Bid by" choices={BID_MODES} value={mode} onChange={(bidMode) => editDraft({ bidMode })} />
      <DraftField
        key={mode}
        name={BID_FIELDS[mode]}
        label={isFlat ? 'Flat fee amount' : 'Price per sq ft'}
        keypad="decimal"
        prefix="$"
      />
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <View className="max-w-full grow gap-2">
          <View className="rounded-16 bg-accent px-3.5 py-2.5">
            <Txt look="wideCaps" ink="card">
              Bid price
            </Txt>
            <BidFigure />
            <LiveFigure look="small" ink="card" show={equivalent} />
          </View>
          <ProfitLine />
        </View>
        <MarginRing />
      </View>
      <View className="h-2.5 flex-row overflow-hidden rounded-full bg-inset web:[contain:strict]" aria-hidden>
        {SPLIT.map(([name, , fill]) => (
          <SplitPart key={name} name={name} fill={fill} />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4" aria-hidden>
        {SPLIT.map(([name, label, fill]) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className={`h-2 w-2 rounded-full ${fill}`} />
            <Txt look="small" ink="slate">
              {label}
            </Txt>
          </View>
        ))}
      </View>
      <CostStrip />
    </Card>
  );
}
