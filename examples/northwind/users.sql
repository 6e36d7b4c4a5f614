SELECT lower(LastName) AS username, EmployeeID AS erp_user_code, FirstName || ' ' || LastName AS name,
  CASE Title
    WHEN 'Vice President, Sales' THEN 'management'
    WHEN 'Sales Manager' THEN 'manager'
    ELSE 'salesperson'
  END AS role,
  Country AS branch_ids, EmployeeID AS salesperson_id
FROM Employees
