export const space = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32};

export const sizes = {corner: 6, touch: 48, row: 64, rib: 4, listPane: 320, form: 640};
