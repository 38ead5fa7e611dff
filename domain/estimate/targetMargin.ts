import Big from 'big.js';
import { divider, NUMBER_RULES, readNumber, showMoney } from '../numbers';
import { accepted, refused, type Reading } from '../reading';
import { BID_RULES, type Figures } from './figures';
import type { BidMode } from './schema';

const upToCent = divider(2, Big.roundUp);

/** The lowest fee, or rate per square foot, that reaches the margin. */
export function priceForMargin({ cost, area }: Figures, bidMode: BidMode, typedMargin: string): Reading<Big> {
  const target = readNumber(typedMargin, NUMBER_RULES.targetMargin);
  if (!target.value) return target;
  const spread = bidMode === 'flat' ? Big(1) : area;
  if (!cost || !spread) return refused('Finish the job, mixes and labor first: a margin needs the cost');
  const price = upToCent(cost.times(100), Big(100).minus(target.value).times(spread));
  const { max } = BID_RULES[bidMode];
  return price.gt(max) ? refused(`That needs a price above the limit of ${showMoney(max)}`) : accepted(price);
}
