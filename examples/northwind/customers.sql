-- An account belongs to whoever took its latest order. One that never ordered belongs to nobody.
SELECT c.CustomerID AS id, c.CompanyName AS name, e.Country AS branch_id, e.EmployeeID AS salesperson_id,
  NULL AS credit_limit, c.City AS city
FROM Customers c
LEFT JOIN Employees e ON e.EmployeeID = (
  SELECT o.EmployeeID FROM Orders o WHERE o.CustomerID = c.CustomerID ORDER BY o.OrderDate DESC, o.OrderID DESC LIMIT 1
)
