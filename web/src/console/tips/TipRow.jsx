import { TIP_CATEGORIES } from './tipLabels.js';
import { ElapsedTime } from '../components/ElapsedTime.jsx';
import { ListRow } from '../components/ListRow.jsx';
import { UserText } from '../components/UserText.jsx';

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
