/** Percent-encodes all but RFC 3986's unreserved characters. Half an emoji becomes the replacement mark. */
function encode(text: string): string {
  const whole = text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (unit) =>
    unit.length === 2 ? unit : '\uFFFD',
  );
  return encodeURIComponent(whole).replace(/[!'()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);
}

/** An RFC 6068 link to one address, which must have passed readEmail. */
export function mailtoLink(to: string, subject: string, body: string): string {
  const address = to.split('@').map(encode).join('@');
  const oneLine = subject.replace(/[\r\n\u2028\u2029]+/g, ' ');
  return `mailto:${address}?subject=${encode(oneLine)}&body=${encode(body.replace(/\r\n?|\n/g, '\r\n'))}`;
}
