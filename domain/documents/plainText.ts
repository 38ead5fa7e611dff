import type { Block, Fact, MailDocument } from './model';

// Some mail apps drop line breaks, so every line ends as a sentence and nothing relies on columns.
function sentence(text: string): string {
  return /[.!?]$/.test(text) ? text : `${text}.`;
}

function factLine({ label, value }: Fact): string {
  return sentence(`${label}: ${value}`);
}

function blockLines(block: Block): string[] {
  switch (block.kind) {
    case 'table':
      return [
        `${block.heading}:`,
        ...block.rows.map(({ name, detail, value }) => sentence(`- ${name}: ${value}${detail ? ` (${detail})` : ''}`)),
      ];
    case 'amounts':
      return block.rows.map(factLine);
    case 'prose':
      return [`${block.heading}:`, sentence(block.text)];
  }
}

export function plainTextOf({ title, sender, facts, parties, blocks }: MailDocument): string {
  const paragraphs = [
    [sentence(`${title} from ${sender}`)],
    facts.map(factLine),
    ...parties.map(({ heading, name, details }) => [
      factLine({ label: heading, value: [name, ...details].filter(Boolean).join(', ') }),
    ]),
    ...blocks.map(blockLines),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
