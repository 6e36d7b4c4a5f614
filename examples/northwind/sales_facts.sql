-- Northwind has no invoices, and its published totals count a sale on the day of its order.
-- Amounts are not rounded to cents, which would move the totals.
SELECT CASE t.type WHEN 'shipment' THEN o.ShippedDate ELSE o.OrderDate END AS date, t.type,
  e.Country AS branch_id, o.CustomerID AS customer_id, o.EmployeeID AS salesperson_id,
  c.CategoryName AS product_group, d.UnitPrice * d.Quantity * (1 - d.Discount) AS sales,
  d.ProductID AS part_id, o.OrderID AS document_no
FROM "Order Details" d
JOIN Orders o ON o.OrderID = d.OrderID
LEFT JOIN Employees e ON e.EmployeeID = o.EmployeeID
LEFT JOIN Products p ON p.ProductID = d.ProductID
LEFT JOIN Categories c ON c.CategoryID = p.CategoryID
JOIN (SELECT 'booking' AS type UNION ALL SELECT 'invoice' UNION ALL SELECT 'shipment') t
  ON t.type <> 'shipment' OR o.ShippedDate IS NOT NULL
