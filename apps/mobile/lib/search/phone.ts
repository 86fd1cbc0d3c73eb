import { foldText } from './fold';

/** A whole number has at least this many digits, and ends in a group of four or more. */
const SHORTEST_NUMBER = 9;

/** Digits as they are dialled in Korea: +82 10… and 82 (0)10… are 010…. */
export function dialled(number: string): string {
  const digits = number.replace(/\D/g, '');
  return /^\D*\+/.test(number) || digits.length > 10 ? digits.replace(/^(00)?820?/, '0') : digits;
}

/** Each number in a phone field, which may hold several, and remarks: "010-0000-1111 (딸 2)". */
export function numbersIn(phone: string): string[] {
  const numbers = [];
  for (const run of foldText(phone).split(/[^\d\s().+\u2010-\u2015\u2212-]+/)) {
    let number = '';
    for (const group of run.match(/\+?\d+/g) ?? []) {
      number += group;
      if (group.length < 4 || dialled(number).length < SHORTEST_NUMBER) continue;
      numbers.push(dialled(number));
      number = '';
    }
    numbers.push(dialled(number));
  }
  return numbers.filter((number) => number.length >= 4);
}
