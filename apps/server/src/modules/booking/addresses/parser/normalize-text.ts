import { Converter } from 'opencc-js/t2cn';

const convertToSimplified = Converter({ from: 'tw', to: 'cn' });

/** Folds full-width forms, dashes and name dots, and removes emoji and invisible characters. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\p{Extended_Pictographic}\p{Emoji_Modifier}]/gu, ',')
    .replace(/[\p{Dash_Punctuation}−]/gu, '-')
    .replace(/[•・‧∙⋅●⸱]/g, '·');
}

/** Converts character by character, so that an index into the result is also one into `text`. */
export function toSimplified(text: string): string {
  return text.replace(/\p{Script=Han}/gu, (character) => {
    const simplified = convertToSimplified(character);
    return simplified.length === character.length ? simplified : character;
  });
}

/** Keeps a space only between Latin letters or digits, where it separates two numbers or words. */
export function collapseSpaces(text: string): string {
  return text.replace(/(?<![\da-z]) | (?![\da-z])/gi, '');
}
