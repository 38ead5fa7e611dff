/**
 * Keeps the last answer for each subject, for as long as the subject lives and the other inputs stay the same. Each
 * part of a screen asks for itself on every key, and an answer that is the very same object needs no redrawing.
 */
export function remembered<Subject extends object, Inputs extends unknown[], Answer>(
  workOut: (subject: Subject, ...inputs: Inputs) => Answer,
): (subject: Subject, ...inputs: Inputs) => Answer {
  const known = new WeakMap<Subject, { inputs: Inputs; answer: Answer }>();
  return (subject, ...inputs) => {
    const last = known.get(subject);
    if (last && inputs.every((input, index) => input === last.inputs[index])) return last.answer;
    const answer = workOut(subject, ...inputs);
    known.set(subject, { inputs, answer });
    return answer;
  };
}
