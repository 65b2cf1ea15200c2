import { Section } from '../../components/layout/Section.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { PagedList } from '../../components/lists/PagedList.jsx';
import { ChipRow, StatusChip } from '../../components/status/StatusChip.jsx';
import { TipRow } from '../../tips/TipRow.jsx';
import { TIP_STATUSES, TIPS_PATH } from '../../tips/tipLabels.js';

/** The tips that members sent with "I have information". Renders nothing while there are none. */
export function TipsSection({ alertId }) {
  return (
    <PagedList queryKey={[TIPS_PATH, { alertId }]}>
      {(tips) =>
        tips.length > 0 && (
          <Section title="Tips about this alert">
            <RowList label="Tips">
              {tips.map((tip) => (
                <TipRow key={tip.id} tip={tip}>
                  <ChipRow>
                    <StatusChip {...TIP_STATUSES[tip.status]} />
                  </ChipRow>
                </TipRow>
              ))}
            </RowList>
          </Section>
        )
      }
    </PagedList>
  );
}
