-- Northwind has no branches, so each country that has employees stands for one.
SELECT DISTINCT Country AS id, Country AS name
FROM Employees
