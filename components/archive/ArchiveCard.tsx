import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { showDay } from '@/domain/dates';
import { customerLabel } from '@/domain/estimate/archive';
import { bidOf } from '@/domain/estimate/figures';
import { moneyOrDash } from '@/domain/numbers';
import type { Estimate } from '@/domain/estimate/schema';
import { STATUS_BADGES } from '@/domain/estimate/status';
import { confirmAndDelete } from '@/hooks/estimateActions';
import { pushStep } from '@/hooks/estimateRoutes';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { GlyphSquare } from '../common/Glyph';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Tap } from '../common/Tap';
import { Txt } from '../common/Txt';

function deleteHint(): ReactElement {
  return (
    <View className="w-20 items-center justify-center">
      <GlyphSquare name="trash-outline" tone="red" />
    </View>
  );
}

/** Shows the bid and never the profit, since a customer may be looking on. */
export function ArchiveCard({ estimate }: { estimate: Estimate }): ReactElement {
  const swipe = useRef<SwipeableMethods>(null);
  // A browser ends a drag with a click, which must not open the estimate.
  const isSwiping = useRef(false);
  const { id, jobNumber } = estimate;
  const askToDelete = (): Promise<void> => confirmAndDelete(estimate).then(() => swipe.current?.close());
  return (
    <Swipeable
      ref={swipe}
      renderRightActions={deleteHint}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => void askToDelete()}
    >
      <Card className="">
        <Tap onPress={() => !isSwiping.current && pushStep({ id, step: 'pricing' })} className="gap-3 p-4">
          <Row icon="location-outline" title={customerLabel(estimate)} detail={estimate.customerAddress}>
            <Pill {...STATUS_BADGES[estimate.status]} />
          </Row>
          <View className="flex-row flex-wrap items-center justify-between pr-11">
            <Txt look="detail" ink="muted" className="shrink">{`${jobNumber} · ${showDay(estimate.day)}`}</Txt>
            <Txt look="amount">{moneyOrDash(bidOf(estimate))}</Txt>
          </View>
        </Tap>
        <View className="absolute bottom-1 right-2">
          <IconButton label={`Delete ${jobNumber}`} icon="trash-outline" kind="quiet" onPress={askToDelete} />
        </View>
      </Card>
    </Swipeable>
  );
}
