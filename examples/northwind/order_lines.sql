-- The orders that have not shipped. Northwind does not number lines, so they are numbered by product.
SELECT o.OrderID AS order_no, row_number() OVER (PARTITION BY o.OrderID ORDER BY d.ProductID) AS line,
  o.CustomerID AS customer_id, NULL AS customer_po, d.ProductID AS part_id, d.Quantity AS qty, 'Open' AS status,
  o.RequiredDate AS promise_date, d.UnitPrice * d.Quantity * (1 - d.Discount) AS value, e.Country AS branch_id,
  'units' AS uom
FROM Orders o
JOIN "Order Details" d ON d.OrderID = o.OrderID
LEFT JOIN Employees e ON e.EmployeeID = o.EmployeeID
WHERE o.ShippedDate IS NULL
