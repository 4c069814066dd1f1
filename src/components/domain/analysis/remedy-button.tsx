import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { ProblemCause } from '@/modules/analysis/assessment/problem-cause';

import { REMEDIES } from './remedy-presentation';

/** A ConclusionBanner's button that opens the remedies for `cause`. */
export function RemedyButton({ cause }: { cause: ProblemCause }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="See what to try"
        icon={Lightbulb}
        variant="surface"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Things to try" onClose={() => setIsOpen(false)}>
          <ListCard>
            {REMEDIES[cause].map(({ icon, title, description }) => (
              <ListRow
                key={title}
                leading={<IconTile icon={icon} />}
                title={title}
                subtitle={description}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
