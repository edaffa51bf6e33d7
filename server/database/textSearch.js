import { expressionBuilder, sql } from 'kysely';

// The recipient's name and phone are the fifth and sixth of the text's seven lines.
const patternOf = (term, ofRecipient) => {
  const anywhere = `%${term.replace(/[!%_]/g, '!$&')}%`;
  return ofRecipient ? `${'%\n'.repeat(4)}${anywhere}\n%` : anywhere;
};

// Whether a task holds every one of `terms`.
export const holdsTerms = ({ terms, ofRecipient }) =>
  expressionBuilder().and(
    terms.map(
      term =>
        sql`"tasks"."searchText" like ${patternOf(term, ofRecipient)} escape '!'`,
    ),
  );
