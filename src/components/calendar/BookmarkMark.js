import { colors } from '../../theme';
import Icon from '../common/Icon';

const SIZE = 11;

/** Marks a day that has an event of a bookmarked notice. */
export default function BookmarkMark({ style }) {
  return <Icon name="bookmark" size={SIZE} color={colors.header} maxScale={1.2} style={style} />;
}
