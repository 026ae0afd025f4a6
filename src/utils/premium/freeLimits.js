/** How many live records of a type the free tier may hold. Other types are not counted. */
export const FREE_LIMITS = {material: 5, pattern: 2};
