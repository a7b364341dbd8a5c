import { CatalogueScreen } from '../../screens/CatalogueScreen';
import { staffOnly } from '../../shell/staffOnly';

export default staffOnly(CatalogueScreen);
