export { PlaceField, TitleField } from './TourTextFields';
