import { tileColors } from '../../../theme/tokens';
import type { Template, TemplateField } from './templateTypes';

export const TEMPLATE_IDS = [
  'purchases',
  'belongings',
  'books',
  'food',
  'medicine',
  'electronics',
  'clothing',
  'measurements',
  'collections',
] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

const PHOTOS: TemplateField = { key: 'photos', type: 'photo' };
const TAGS: TemplateField = { key: 'tags', type: 'tags' };
const NOTES: TemplateField = { key: 'notes', type: 'text' };
const PRICE: TemplateField = {
  key: 'price',
  type: 'amount',
  options: { currency: null, isInTotals: true },
};
const ESTIMATED_VALUE: TemplateField = {
  key: 'estimatedValue',
  type: 'amount',
  options: { currency: null, isInTotals: false },
};
const PURCHASE_DATE: TemplateField = {
  key: 'purchaseDate',
  type: 'date',
  options: { isStatisticsDate: true },
};
const CONDITION: TemplateField = {
  key: 'condition',
  type: 'dropdown',
  choiceKeys: ['new', 'good', 'worn', 'needsRepair'],
};

export const TEMPLATES: Record<TemplateId, Template> = {
  purchases: {
    icon: 'cart',
    color: tileColors.brown,
    titleKey: 'name',
    fields: [
      PHOTOS,
      { ...PRICE, isShownOnCard: true, isRepeatable: true },
      { key: 'weight', type: 'number', unitKey: 'grams', isShownOnCard: true, isRepeatable: true },
      PURCHASE_DATE,
      TAGS,
      { key: 'shop', type: 'url' },
      { key: 'returnDeadline', type: 'alertDate', options: { alertOffsetsDays: [3] } },
      NOTES,
    ],
  },
  belongings: {
    icon: 'package-variant-closed',
    color: tileColors.gray,
    titleKey: 'name',
    fields: [
      PHOTOS,
      {
        key: 'location',
        type: 'dropdown',
        choiceKeys: ['livingRoom', 'bedroom', 'kitchen', 'office', 'storage'],
        isShownOnCard: true,
      },
      { key: 'quantity', type: 'number', unitKey: 'pieces' },
      { ...ESTIMATED_VALUE, isShownOnCard: true },
      { key: 'insured', type: 'checkbox' },
      { key: 'lentTo', type: 'text' },
      { key: 'dueDate', type: 'alertDate', options: { alertOffsetsDays: [0] } },
      TAGS,
      NOTES,
    ],
  },
  books: {
    icon: 'book-open-page-variant',
    color: tileColors.orange,
    titleKey: 'title',
    fields: [
      { key: 'author', type: 'text', isShownOnCard: true },
      PHOTOS,
      {
        key: 'status',
        type: 'dropdown',
        choiceKeys: ['toRead', 'reading', 'finished'],
        isShownOnCard: true,
      },
      {
        key: 'rating',
        type: 'dropdown',
        choiceKeys: ['oneStar', 'twoStars', 'threeStars', 'fourStars', 'fiveStars'],
      },
      { key: 'pageCount', type: 'number' },
      { key: 'finishDate', type: 'date', options: { isStatisticsDate: false } },
      PRICE,
      PURCHASE_DATE,
      TAGS,
      NOTES,
    ],
  },
  food: {
    icon: 'food-apple',
    color: tileColors.green,
    titleKey: 'name',
    fields: [
      {
        key: 'storedIn',
        type: 'dropdown',
        choiceKeys: ['fridge', 'freezer', 'pantry'],
        isShownOnCard: true,
      },
      { key: 'expiry', type: 'alertDate', options: { alertOffsetsDays: [3] }, isShownOnCard: true },
      { ...PRICE, isRepeatable: true },
      { key: 'quantity', type: 'number', unitKey: 'pieces', isRepeatable: true },
      PHOTOS,
      TAGS,
    ],
  },
  medicine: {
    icon: 'pill',
    color: tileColors.red,
    titleKey: 'name',
    fields: [
      {
        key: 'remaining',
        type: 'number',
        unitKey: 'tablets',
        isShownOnCard: true,
        isRepeatable: true,
      },
      {
        key: 'medicineExpiry',
        type: 'alertDate',
        options: { alertOffsetsDays: [7, 30] },
        isShownOnCard: true,
      },
      { key: 'dosage', type: 'text' },
      { key: 'prescription', type: 'switch' },
      { key: 'pharmacyPhone', type: 'phone' },
      { ...PRICE, isRepeatable: true },
      PHOTOS,
      NOTES,
    ],
  },
  electronics: {
    icon: 'laptop',
    color: tileColors.blue,
    titleKey: 'title',
    fields: [
      PHOTOS,
      { ...PRICE, isShownOnCard: true },
      PURCHASE_DATE,
      { key: 'weight', type: 'number', unitKey: 'grams' },
      {
        key: 'warrantyEnd',
        type: 'alertDate',
        options: { alertOffsetsDays: [7, 30] },
        isShownOnCard: true,
      },
      { key: 'supportEmail', type: 'email' },
      { key: 'serialNumber', type: 'text' },
      CONDITION,
      { key: 'registered', type: 'switch' },
      { key: 'boxKept', type: 'checkbox' },
    ],
  },
  clothing: {
    icon: 'tshirt-crew',
    color: tileColors.purple,
    titleKey: 'name',
    fields: [
      PHOTOS,
      { key: 'brand', type: 'text' },
      {
        key: 'size',
        type: 'dropdown',
        choiceKeys: ['extraSmall', 'small', 'medium', 'large', 'extraLarge'],
        isShownOnCard: true,
      },
      {
        key: 'season',
        type: 'dropdown',
        choiceKeys: ['allYear', 'springAndFall', 'summer', 'winter'],
      },
      { ...PRICE, isShownOnCard: true },
      PURCHASE_DATE,
      { key: 'dryCleanOnly', type: 'checkbox' },
      TAGS,
    ],
  },
  measurements: {
    icon: 'scale-bathroom',
    color: tileColors.teal,
    titleKey: 'name',
    fields: [
      {
        key: 'bodyWeight',
        type: 'number',
        unitKey: 'kilograms',
        isShownOnCard: true,
        isRepeatable: true,
      },
      {
        key: 'length',
        type: 'number',
        unitKey: 'centimeters',
        isShownOnCard: true,
        isRepeatable: true,
      },
      { key: 'bodyFat', type: 'number', unitKey: 'percent', isRepeatable: true },
      { key: 'measurementDate', type: 'date', options: { isStatisticsDate: true } },
      NOTES,
    ],
  },
  collections: {
    icon: 'cards',
    color: tileColors.indigo,
    titleKey: 'name',
    fields: [
      PHOTOS,
      { key: 'series', type: 'text', isShownOnCard: true },
      CONDITION,
      PRICE,
      { key: 'acquisitionDate', type: 'date', options: { isStatisticsDate: true } },
      { ...ESTIMATED_VALUE, isShownOnCard: true, isRepeatable: true },
      { key: 'onDisplay', type: 'switch' },
      TAGS,
      NOTES,
    ],
  },
};
