/** Ordinary recovery codes, which the demo seed gives to the two demo families. */
export const DEMO_LOGINS = {
  en: {
    parent: { name: 'Elena', code: 'DEMO-ELENA' },
    otherParent: { name: 'Tom', code: 'DEMO-TOM' },
    child: { name: 'Masha', code: 'DEMO-MASHA' },
    sibling: { name: 'Leo', code: 'DEMO-LEO' },
    nanny: { name: 'Anna', code: 'DEMO-ANNA' },
    driver: { name: 'Viktor', code: 'DEMO-VIKTOR' },
  },
  ru: {
    parent: { name: 'Ольга', code: 'DEMO-OLGA' },
    otherParent: { name: 'Дмитрий', code: 'DEMO-DMITRY' },
    child: { name: 'Соня', code: 'DEMO-SONYA' },
    sibling: { name: 'Артём', code: 'DEMO-ARTYOM' },
    nanny: { name: 'Галина', code: 'DEMO-GALINA' },
    driver: { name: 'Руслан', code: 'DEMO-RUSLAN' },
  },
};

export const DEMO_PARTS = ['parent', 'otherParent', 'child', 'sibling', 'nanny', 'driver'] as const;
export type DemoPart = (typeof DEMO_PARTS)[number];
