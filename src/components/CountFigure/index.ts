export { CountFigure, getFigureColor } from './CountFigure';
