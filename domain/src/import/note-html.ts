import { Parser } from 'htmlparser2';

const BLOCK_TAGS = ['p', 'div', 'ul', 'ol', 'li', 'blockquote', 'h1', 'h2', 'h3'];
const INLINE_TAGS = ['br', 'b', 'strong', 'i', 'em', 'u', 's', 'strike', 'del', 'span', 'font'];

const TAG_NAME = [...BLOCK_TAGS, ...INLINE_TAGS].join('|');
const ATTRIBUTE = `\\s+[\\w-]+=(?:"[^"<>]*"|'[^'<>]*')`;
const LITERAL_BRACKET_PATTERN = new RegExp(`<(?!/?(?:${TAG_NAME})(?:${ATTRIBUTE})*\\s*/?>)`, 'gi');
const LITERAL_AMPERSAND_PATTERN = /&(?!#?\w+;)/g;

/** Notes mix markup with unescaped text, and an HTML parser would drop "<sigh>" or "a<b". */
function escapeLiteralText(html: string): string {
  return html.replace(LITERAL_AMPERSAND_PATTERN, '&amp;').replace(LITERAL_BRACKET_PATTERN, '&lt;');
}

/** Converts a Daylio note to plain text, keeping its line breaks and list markers. */
export function convertNoteToText(html: string): string {
  if (!/[<&]/.test(html)) return html.trim();

  const lines: string[] = [];
  const openLists: { isOrdered: boolean; itemCount: number }[] = [];
  let currentLine = '';

  function endLine(): void {
    lines.push(currentLine);
    currentLine = '';
  }

  function endBlock(): void {
    if (currentLine.trim() === '') currentLine = '';
    else endLine();
  }

  function startListItem(): void {
    const list = openLists.at(-1);
    if (list) list.itemCount += 1;
    currentLine = list?.isOrdered ? `${list.itemCount}. ` : '• ';
  }

  const parser = new Parser({
    ontext: (text) => {
      currentLine += text;
    },
    onopentagname: (name) => {
      if (BLOCK_TAGS.includes(name)) endBlock();
      if (name === 'br') endLine();
      if (name === 'li') startListItem();
      if (name === 'ul' || name === 'ol')
        openLists.push({ isOrdered: name === 'ol', itemCount: 0 });
    },
    onclosetag: (name) => {
      if (BLOCK_TAGS.includes(name)) endBlock();
      if (name === 'ul' || name === 'ol') openLists.pop();
    },
  });
  parser.end(escapeLiteralText(html));
  endLine();
  return lines.join('\n').trim();
}
