-- Northwind has one warehouse, shown here at the head office. UnitPrice is a selling price, so the cost stays unknown.
SELECT p.ProductID AS part_id, 'USA' AS branch_id, NULL AS form, NULL AS grade, NULL AS size,
  p.UnitsInStock AS on_hand,
  (
    SELECT coalesce(sum(d.Quantity), 0)
    FROM "Order Details" d
    JOIN Orders o ON o.OrderID = d.OrderID
    WHERE d.ProductID = p.ProductID AND o.ShippedDate IS NULL
  ) AS reserved,
  p.UnitsOnOrder AS on_order, 'units' AS uom, NULL AS unit_cost, NULL AS received_date,
  c.CategoryName AS product_group, p.ProductName || ', ' || p.QuantityPerUnit AS description
FROM Products p
LEFT JOIN Categories c ON c.CategoryID = p.CategoryID
