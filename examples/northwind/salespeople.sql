SELECT EmployeeID AS id, FirstName || ' ' || LastName AS name, Country AS branch_id
FROM Employees
