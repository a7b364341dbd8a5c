import type { Person } from '@domain/accounts/user';
import { Column, Line } from './Flex';
import { Avatar } from './Photo';
import { Note, Strong } from './Type';

/** `part` says who they are to the viewer, and stands in for a name that is not known. */
export function PersonLine({ person, part }: { person: Person; part: string }) {
  const below = [person.name && part, person.pronouns].filter(Boolean).join(' · ');
  return (
    <Line gap="m">
      <Avatar person={person} />
      <Column gap="none" grow>
        <Strong>{person.name || part}</Strong>
        {below ? <Note>{below}</Note> : null}
      </Column>
    </Line>
  );
}
