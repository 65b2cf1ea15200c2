import { TIP_CATEGORIES } from './tipLabels.js';
import { ListRow } from '../components/lists/ListRow.jsx';
import { ElapsedTime } from '../components/text/ElapsedTime.jsx';
import { UserText } from '../components/text/UserText.jsx';

export function TipRow({ tip, titlePrefix = '', isSelected, children }) {
  const { label, icon } = TIP_CATEGORIES[tip.category];
  return (
    <ListRow
      to={`/tips/${tip.id}`}
      icon={icon}
      title={`${titlePrefix}${label}`}
      trailing={<ElapsedTime since={tip.createdAt} />}
      isSelected={isSelected}>
      <UserText variant="body2" color="textSecondary" maxLineCount={2}>
        {tip.description}
      </UserText>
      {children}
    </ListRow>
  );
}
